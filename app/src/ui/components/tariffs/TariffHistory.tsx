import type { Tariff } from '@pennyfrost/domain/api';
import { tariffOn } from '@pennyfrost/domain/energy';
import { formatDate, formatSetting } from '@pennyfrost/domain/format';

import { t } from '~common/translations';
import { ListRow } from '~ui/components';
import { useGo, useToday } from '~ui/hooks';
import { Group } from '~ui/layouts';

const rateNames = [
  'unitRatePence',
  'nightRatePence',
  'levyPence',
  'standingChargePencePerDay',
  'vatPercent',
] as const;

const describeRates = (tariff: Tariff) =>
  rateNames
    .flatMap((name) => {
      const rate = tariff[name];
      return rate === null ? [] : t(`tariff.history.${name}`, { rate: formatSetting(rate) });
    })
    .join(' · ');

export function TariffHistory({ tariffs }: { tariffs: Tariff[] }) {
  const go = useGo();
  const current = tariffOn(tariffs, useToday());
  if (!current) return null;

  return (
    <Group title={t('tariff.history.title')} footer={t('tariff.history.footer')}>
      {[...tariffs].reverse().map((tariff) => (
        <ListRow
          key={tariff.validFrom}
          label={t('tariff.history.from', { date: formatDate(tariff.validFrom) })}
          detail={describeRates(tariff)}
          value={tariff === current ? t('tariff.history.current') : undefined}
          onPress={() => go.to('TariffEdit', { validFrom: tariff.validFrom })}
        />
      ))}
    </Group>
  );
}
