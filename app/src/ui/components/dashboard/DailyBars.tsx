import type { SiteUsage } from '@pennyfrost/domain/api';
import { formatDate, formatKwh, formatPounds } from '@pennyfrost/domain/format';
import { StyleSheet, View } from 'react-native';

import { colours, textVariants } from '~common/theme';
import { t } from '~common/translations';
import { valueTicks } from '~features/Charts';
import { Row, Stack } from '~ui/layouts';
import { Divider, Text } from '~ui/presentation';

const plotHeight = 76;
const labelHeight = textVariants.tiny.lineHeight;
const axisText = { variant: 'tiny', tone: 'muted', allowFontScaling: false } as const;

/** Each day's cost, or its energy until there is a tariff. The latest day is lit. */
export function DailyBars({ days }: Pick<SiteUsage, 'days'>) {
  const format = days.some((day) => day.costPence !== null) ? formatPounds : formatKwh;
  // A day without readings still has its standing charge, but must not draw as a cheap day.
  const bars = days.map(({ date, kwh, costPence }) => ({
    date,
    value: kwh > 0 ? (costPence ?? kwh) : 0,
  }));
  const gridLines = valueTicks(0, Math.max(...bars.map((bar) => bar.value)), 3).reverse();
  const top = Math.max(...gridLines);
  const isWeek = bars.length <= 7;
  const labelled = isWeek ? bars : bars.filter((_, at) => at % 15 === 0 || at === bars.length - 1);
  const spoken = bars.map(
    ({ date, value }) =>
      `${formatDate(date, 'D MMMM')} ${value ? format(value) : t('common.noData')}`,
  );

  return (
    <Row
      accessible
      role="img"
      aria-label={t('dashboard.cost.bars', { days: spoken.join(', ') })}
      align="flex-start"
    >
      <Stack justify="space-between" align="flex-end" style={styles.axis}>
        {gridLines.map((level) => (
          <Text key={level} {...axisText}>
            {bars.length > 0 && format(level).replace(/\.0+\b/, '')}
          </Text>
        ))}
      </Stack>
      <Stack gap="xs" grow>
        <Row align="flex-end" style={[styles.plot, { gap: isWeek ? 8 : 2 }]}>
          <Stack justify="space-between" style={StyleSheet.absoluteFill}>
            {gridLines.map((level) => (
              <Divider key={level} />
            ))}
          </Stack>
          {bars.map(({ date, value }, at) => (
            <View
              key={date}
              style={[
                styles.bar,
                { height: (value / top) * plotHeight },
                at === bars.length - 1 && styles.latest,
              ]}
            />
          ))}
        </Row>
        <Row justify="space-between" style={styles.dates}>
          {labelled.map(({ date }) => (
            <Text key={date} {...axisText} align="center" grow={isWeek}>
              {formatDate(date, isWeek ? 'ddd' : 'D MMM')}
            </Text>
          ))}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { height: plotHeight + labelHeight },
  plot: { height: plotHeight, marginTop: labelHeight / 2 },
  dates: { height: labelHeight, gap: 0, marginHorizontal: -4 },
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colours.deepIce,
  },
  latest: { backgroundColor: colours.ice },
});
