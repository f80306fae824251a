import axios from 'axios';
import { Platform } from 'react-native';

import type { PushChannel, PushMessage } from '~common/services';

interface SentPush {
  title: string;
  body: string;
  data: Pick<PushMessage, 'siteId' | 'applianceId'>;
}

/** Needs no push credentials: it collects from the development server what would have been sent. */
export function createPolledPush(apiUrl: string): PushChannel {
  const token = `dev-${Platform.OS}`;
  const collect = () =>
    axios.get<SentPush[]>(`${apiUrl}/dev/pushes/${token}`).then(
      (answer) => answer.data,
      () => [],
    );

  return {
    readPermission: () => Promise.resolve('granted'),
    requestPermission: () => Promise.resolve('granted'),
    register: () => Promise.resolve(token),
    unregister: () => Promise.resolve(),
    onReceive(handler) {
      const deliver = async () => {
        for (const { data, ...words } of await collect()) handler({ ...words, ...data });
      };
      const timer = setInterval(() => void deliver(), 3_000);
      return () => clearInterval(timer);
    },
    onOpen: () => () => undefined,
  };
}
