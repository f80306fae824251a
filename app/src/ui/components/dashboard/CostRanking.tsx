import type { ApplianceUsage, SiteUsage } from '@pennyfrost/domain/api';
import { formatKwh, formatPounds } from '@pennyfrost/domain/format';
import { StyleSheet, View } from 'react-native';

import { space } from '~common/theme';
import { t } from '~common/translations';
import { isPartlyCovered } from '~features/Usage';
import { Pill } from '~ui/components';
import { useGo } from '~ui/hooks';
import { Panel, Row, Stack, useLayout } from '~ui/layouts';
import { MeterBar, Text, Touchable } from '~ui/presentation';

type Spend = Pick<ApplianceUsage, 'kwh' | 'costPence'>;
type RankProps = Spend & { name: string; dearest: number; hasPlug?: boolean; coverage?: number };

const sizeOf = ({ costPence, kwh }: Spend) => costPence ?? kwh ?? 0;

function Rank({ name, dearest, hasPlug, coverage = 1, kwh, costPence }: RankProps) {
  const quiet = (text: string) => (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
  const energy = formatKwh(kwh ?? 0);

  return (
    <Stack gap="xs" style={styles.rank}>
      <Row justify="flex-end" wrap style={styles.line}>
        <Text numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {kwh === null ? (
          quiet(t(hasPlug ? 'common.noData' : 'common.noPlug'))
        ) : (
          <Row gap="m">
            {quiet(
              isPartlyCovered({ coverage })
                ? t('dashboard.ranking.partial', { kwh: energy })
                : energy,
            )}
            {costPence === null ? (
              quiet(t('common.setTariff'))
            ) : (
              <Text variant="heading">{formatPounds(costPence)}</Text>
            )}
          </Row>
        )}
      </Row>
      <MeterBar share={dearest ? sizeOf({ kwh, costPence }) / dearest : 0} />
    </Stack>
  );
}

export function CostRanking({ usage: { appliances, removedAppliances } }: { usage: SiteUsage }) {
  const go = useGo();
  const shown = appliances.slice(0, useLayout().isTablet ? 10 : 5);
  const dearest = Math.max(...shown.map(sizeOf), removedAppliances ? sizeOf(removedAppliances) : 0);

  return (
    <Panel title={t('dashboard.ranking.title')} gap="xs">
      <View role="list" aria-label={t('dashboard.ranking.title')}>
        {shown.map((appliance) => (
          <View key={appliance.id} role="listitem">
            <Touchable onPress={() => go.to('ApplianceDetail', { applianceId: appliance.id })}>
              <Rank {...appliance} dearest={dearest} />
            </Touchable>
          </View>
        ))}
      </View>
      {removedAppliances && (
        <Rank {...removedAppliances} name={t('dashboard.ranking.removed')} dearest={dearest} />
      )}
      {appliances.length > shown.length && (
        <Pill
          kind="text"
          label={t('dashboard.ranking.all', { count: appliances.length })}
          onPress={() => go.to('Appliances')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  rank: { paddingVertical: 6 },
  line: { rowGap: 0, columnGap: space.m },
  name: { flexGrow: 1, flexBasis: 100 },
});
