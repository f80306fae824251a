import type { NewFeedKey } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { ListRow } from '~ui/components';
import { MakeFeedKeyCard } from '~ui/components/feedKeys';
import { useDisclosure } from '~ui/hooks';
import { Group } from '~ui/layouts';

interface KeyStepProps {
  made: NewFeedKey | undefined;
  onMade: (made: NewFeedKey) => void;
}

export function KeyStep({ made, onMade }: KeyStepProps) {
  const card = useDisclosure();
  return (
    <Group title={t('connect.stepKey')}>
      {made ? (
        <ListRow
          icon="key-variant"
          label={made.name}
          detail={t('connect.keyMade')}
          detailTone="warning"
        />
      ) : (
        <ListRow
          icon="key-plus"
          label={t('connect.makeKey')}
          detail={t('connect.makeKeyHelp')}
          onPress={card.open}
        />
      )}
      {card.isOpen && <MakeFeedKeyCard onMade={onMade} onClose={card.close} />}
    </Group>
  );
}
