import { PERIODS } from '@pennyfrost/domain/time';
import { all, call, put, select, takeEvery } from 'typed-redux-saga';

import type { CacheStorage } from '~common/services';
import { selectServerTime } from '~features/Clock';
import { selectPlace, siteOpened } from '~features/CurrentSite';
import { getMe, resumptionKey, selectMe, type Resumption } from '~features/Session';
import { getSiteStatus } from '~features/SiteStatus';
import { getUsage } from '~features/Usage';

import { snapshotsAdded, usageKey, type Snapshots } from './slice';

function* storageKey(key: string) {
  return `${(yield* select(selectMe))?.user.id}/${key}`;
}

function* stamp<Data>(data: Data) {
  return { data, savedAt: yield* select(selectServerTime, Date.now()) };
}

/** Keeps the Dashboard's last answers on the device. Runs for the length of one session. */
export function* offlineSaga(cache: CacheStorage) {
  const inMemory = new Set<string>();

  function* keep(key: string, snapshots: Partial<Snapshots>) {
    inMemory.add(key);
    yield* put(snapshotsAdded(snapshots));
    yield* call([cache, 'write'], yield* storageKey(key), snapshots);
  }

  function* restore(key: string) {
    if (inMemory.has(key)) return;
    const path = yield* storageKey(key);
    const snapshots = yield* call(() => cache.read<Partial<Snapshots>>(path));
    if (snapshots && !inMemory.has(key)) yield* put(snapshotsAdded(snapshots));
    inMemory.add(key);
  }

  function* restoreCurrentSite() {
    const siteId = (yield* select(selectPlace))?.site.id;
    if (!siteId) return;
    const keys = [siteId, ...PERIODS.map((period) => usageKey({ siteId, period }))];
    yield* all(keys.map((key) => call(restore, key)));
  }

  yield* takeEvery(getUsage.matchFulfilled, function* ({ meta, payload }) {
    const key = usageKey(meta.arg.originalArgs);
    yield* keep(key, { usage: { [key]: yield* stamp(payload) } });
  });

  yield* takeEvery(getSiteStatus.matchFulfilled, function* ({ meta, payload }) {
    const siteId = meta.arg.originalArgs;
    yield* keep(siteId, { status: { [siteId]: yield* stamp(payload) } });
  });

  yield* takeEvery([getMe.matchFulfilled, siteOpened.match], function* () {
    const me = yield* select(selectMe);
    const siteId = (yield* select(selectPlace))?.site.id ?? null;
    if (me) yield* call([cache, 'write'], resumptionKey, { me, siteId } satisfies Resumption);
    yield* restoreCurrentSite();
  });

  // Restoring before any screen mounts lets the Dashboard's first render include its figures.
  yield* restoreCurrentSite();
}
