import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { radius } from '~common/theme';
import { Block, Text, Touchable } from '~ui/presentation';

export interface DateLimits {
  /** The earliest and latest dates on offer, as YYYY-MM-DD. */
  min?: string;
  max?: string;
}

interface MonthGridProps extends DateLimits {
  /** YYYY-MM */
  month: string;
  value: string;
  onPick: (date: string) => void;
}

const weekFromMonday = [1, 2, 3, 4, 5, 6, 0];

export function MonthGrid({ month, value, min, max, onPick }: MonthGridProps) {
  const first = moment.utc(month);
  const days = Array.from({ length: first.daysInMonth() }, (_, n) => first.clone().add(n, 'days'));

  return (
    <View style={styles.grid}>
      {weekFromMonday.map((weekday) => (
        <Text
          key={weekday}
          aria-hidden
          variant="caption"
          tone="muted"
          align="center"
          style={styles.cell}
        >
          {moment.weekdaysShort(weekday)}
        </Text>
      ))}
      {weekFromMonday.slice(0, first.isoWeekday() - 1).map((weekday) => (
        <View key={weekday} style={styles.cell} />
      ))}
      {days.map((day) => {
        const date = day.format(moment.HTML5_FMT.DATE);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={day.format('D MMMM YYYY')}
            aria-checked={date === value}
            disabled={date < (min ?? date) || date > (max ?? date)}
            onPress={() => onPick(date)}
            style={styles.cell}
          >
            <Block fill={date === value ? 'plain' : 'paper'} style={styles.day}>
              <Text maxFontSizeMultiplier={1.4}>{day.date()}</Text>
            </Block>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for six weeks, so that the arrows stay put from month to month.
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', minHeight: 282 },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
