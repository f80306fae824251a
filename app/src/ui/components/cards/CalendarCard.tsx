import moment from 'moment';
import { useState } from 'react';

import { t } from '~common/translations';
import { useToday } from '~ui/hooks';
import { Row } from '~ui/layouts';
import { Text } from '~ui/presentation';

import { IconButton } from '../controls';
import { BottomCard } from './BottomCard';
import { MonthGrid, type DateLimits } from './MonthGrid';

interface CalendarCardProps extends DateLimits {
  title: string;
  /** YYYY-MM-DD, or empty when no date is chosen yet. */
  value: string;
  onPick: (date: string) => void;
  onClose: () => void;
}

const monthOf = (date: string, monthsOn = 0) =>
  moment.utc(date).add(monthsOn, 'months').format(moment.HTML5_FMT.MONTH);

export function CalendarCard({ title, value, min, max, onPick, onClose }: CalendarCardProps) {
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value || today));

  return (
    <BottomCard title={title} onClose={onClose} flush>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous')}
          disabled={min !== undefined && month <= monthOf(min)}
          onPress={() => setMonth(monthOf(month, -1))}
        />
        <Text variant="heading" align="center" aria-live="polite" grow>
          {moment.utc(month).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next')}
          disabled={max !== undefined && month >= monthOf(max)}
          onPress={() => setMonth(monthOf(month, 1))}
        />
      </Row>
      <MonthGrid
        month={month}
        value={value}
        min={min}
        max={max}
        onPick={(date) => {
          onClose();
          onPick(date);
        }}
      />
    </BottomCard>
  );
}
