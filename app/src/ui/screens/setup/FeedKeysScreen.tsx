import { useState } from 'react';

import type { NewFeedKey as MadeKey } from '@pennyfrost/domain/api';

import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { useFeedKeysQuery } from '~features/FeedKeys';
import { EmptyState, Pill, QueryState, Screen } from '~ui/components';
import { FeedKeyRow, MakeFeedKeyCard, NewFeedKey } from '~ui/components/feedKeys';
import { useDisclosure, useGo } from '~ui/hooks';
import { Group } from '~ui/layouts';

export function FeedKeysScreen() {
  const go = useGo();
  const site = useSite();
  const query = useFeedKeysQuery(site.id);
  const card = useDisclosure();
  const [made, setMade] = useState<MadeKey>();
  const forget = (id: string) => setMade((shown) => (shown?.id === id ? undefined : shown));

  return (
    <Screen look="editing" title={t('feedKeys.title')} subtitle={site.name} queries={[query]}>
      {made && <NewFeedKey name={made.name} secret={made.key} />}
      <QueryState query={query}>
        {({ feedKeys }) =>
          feedKeys.length === 0 ? (
            <EmptyState
              icon="key-outline"
              title={t('feedKeys.empty')}
              message={t('feedKeys.about')}
            />
          ) : (
            <Group title={t('feedKeys.inUse')} footer={t('feedKeys.about')}>
              {feedKeys.map((feedKey) => (
                <FeedKeyRow
                  key={feedKey.id}
                  feedKey={feedKey}
                  onRevoked={() => forget(feedKey.id)}
                />
              ))}
            </Group>
          )
        }
      </QueryState>
      <Pill icon="plus" label={t('feedKeys.make')} onPress={card.open} />
      <Pill kind="text" label={t('feedKeys.howTo')} onPress={() => go.to('ConnectSensors')} />
      {card.isOpen && <MakeFeedKeyCard onMade={setMade} onClose={card.close} />}
    </Screen>
  );
}
