import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { t } from '../translations';
import type { PushChannel, PushMessage } from './PushChannel';

const asText = (value: unknown) => (typeof value === 'string' ? value : undefined);

const toMessage = ({ request: { content } }: Notifications.Notification): PushMessage => ({
  title: content.title ?? '',
  body: content.body ?? '',
  siteId: asText(content.data?.siteId),
  applianceId: asText(content.data?.applianceId),
});

// Android shows no permission prompt, and no notification, until the app has a channel.
async function createAlertChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('alerts', {
    name: t('push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const phonePush: PushChannel = {
  readPermission: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    await createAlertChannel();
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || canAskAgain) return (await Notifications.requestPermissionsAsync()).status;
    await Linking.openSettings();
    return status;
  },

  async register() {
    await createAlertChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onReceive(handler) {
    Notifications.setNotificationHandler({
      handleNotification(notification) {
        handler(toMessage(notification));
        return Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        });
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(toMessage(response.notification));
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
