import { useState } from 'react';

import type { NewFeedKey } from '@pennyfrost/domain/api';
import type { FeedSource } from '@pennyfrost/domain/sensors';

import { t } from '~common/translations';
import { useSite } from '~features/CurrentSite';
import { QueryState, Screen } from '~ui/components';
import {
  KeyStep,
  PasteStep,
  SourceStep,
  useLiveFeedProblems,
  useLiveSensors,
  WatchStep,
} from '~ui/components/sensors';

export function ConnectSensorsScreen() {
  const site = useSite();
  const heard = useLiveSensors();
  const rejected = useLiveFeedProblems();
  const [source, setSource] = useState<FeedSource>('mqtt');
  const [made, setMade] = useState<NewFeedKey>();
  const problem = rejected.currentData?.problems.find((each) => each.source === source);

  return (
    <Screen
      look="editing"
      title={t('connect.title')}
      subtitle={site.name}
      queries={[heard, rejected]}
    >
      <SourceStep source={source} onChange={setSource} />
      <KeyStep made={made} onMade={setMade} />
      <PasteStep source={source} feedKey={made?.key} />
      <QueryState query={heard}>
        {({ sensors }) => <WatchStep sensors={sensors} problem={problem} />}
      </QueryState>
    </Screen>
  );
}
