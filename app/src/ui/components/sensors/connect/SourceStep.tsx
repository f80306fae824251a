import { FEED_SOURCES, type FeedSource } from '@pennyfrost/domain/sensors';

import { t } from '~common/translations';
import { ListRow, PickerCard } from '~ui/components';
import { useDisclosure } from '~ui/hooks';
import { Group } from '~ui/layouts';
import { Icon, type IconName } from '~ui/presentation';

const icons: Record<FeedSource, IconName> = {
  mqtt: 'router-wireless',
  'things-stack': 'radio-tower',
  chirpstack: 'radio-tower',
  monnit: 'cloud-outline',
  readings: 'code-braces',
};

const describe = (source: FeedSource) => ({
  icon: icons[source],
  label: t(`connect.sources.${source}.name`),
  detail: t(`connect.sources.${source}.devices`),
});

interface SourceStepProps {
  source: FeedSource;
  onChange: (source: FeedSource) => void;
}

export function SourceStep({ source, onChange }: SourceStepProps) {
  const card = useDisclosure();
  return (
    <Group title={t('connect.stepSource')}>
      <ListRow
        {...describe(source)}
        trailing={<Icon name="chevron-down" tone="muted" />}
        onPress={card.open}
      />
      {card.isOpen && (
        <PickerCard
          title={t('connect.source')}
          options={FEED_SOURCES.map((value) => ({ value, ...describe(value) }))}
          value={source}
          onPick={onChange}
          onClose={card.close}
        />
      )}
    </Group>
  );
}
