import { SECOND } from '@pennyfrost/domain/time';

import { useSite } from '~features/CurrentSite';
import { useFeedProblemsQuery, useSensorsQuery } from '~features/Sensors';
import { usePolling } from '~ui/hooks';

/** Quick enough for an installer to open a door and see it. */
const POLL_EVERY = 3 * SECOND;

export const useLiveSensors = () => useSensorsQuery(useSite().id, usePolling(POLL_EVERY));

export const useLiveFeedProblems = () => useFeedProblemsQuery(useSite().id, usePolling(POLL_EVERY));
