import type { LiveAppliance } from '@pennyfrost/domain/api';
import { SECOND } from '@pennyfrost/domain/time';

import { useSite } from '~features/CurrentSite';
import { getFreshness, useGetLiveSiteQuery } from '~features/Live';
import { ListScreen, StaleBanner } from '~ui/components';
import { FirstAppliance } from '~ui/components/dashboard';
import { LiveTile } from '~ui/components/live';
import { useNow, usePolling, useStayAwake } from '~ui/hooks';

const refreshEvery = 3 * SECOND;

// Only an urgent alert moves a tile, or the grid would shuffle whenever a door was left open.
const urgency = ({ worstAlert }: LiveAppliance) => Number(worstAlert?.severity === 'urgent');

export function LiveScreen() {
  const site = useGetLiveSiteQuery(useSite().id, usePolling(refreshEvery));
  const now = useNow(refreshEvery);
  useStayAwake();

  return (
    <ListScreen
      queries={[site]}
      items={site.currentData?.appliances.slice().sort((a, b) => urgency(b) - urgency(a))}
      keyOf={({ id }) => id}
      columnWidth={180}
      minColumns={2}
      empty={<FirstAppliance />}
      renderItem={(live) => <LiveTile live={live} {...getFreshness(live, now)} />}
    >
      {site.error && <StaleBanner query={site} />}
    </ListScreen>
  );
}
