import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { REMINDER_WORDS, type ReminderKind } from '@stepwell/domain';
import { Linking, Platform } from 'react-native';
import type { Notifier, NotifierPermission } from './notifier.types.ts';

const TREATMENT = { id: 'treatment', name: 'Treatment', importance: AndroidImportance.HIGH };
const VISITS = { id: 'visits', name: 'Consultations', importance: AndroidImportance.HIGH };
const HABITS = { id: 'habits', name: 'Water and weigh-ins', importance: AndroidImportance.DEFAULT };
const CHANNELS = {
  dose: TREATMENT,
  closing: TREATMENT,
  visit: VISITS,
  water: HABITS,
  weigh_in: HABITS,
};

/** Holds a tap until there is a screen to open. A launching tap can arrive twice. */
class Taps {
  private listener?: (kind: ReminderKind) => void;
  private waiting?: Notification;
  private lastRoutedId?: string;

  add(notification = this.waiting): void {
    this.waiting = this.listener ? undefined : notification;
    if (!this.listener || !notification || notification.id === this.lastRoutedId) return;
    this.lastRoutedId = notification.id;
    this.listener(notification.data?.kind as ReminderKind);
  }

  listen(listener: (kind: ReminderKind) => void): () => void {
    this.listener = listener;
    void notifee.getInitialNotification().then(
      initial => this.add(initial?.notification),
      () => this.add(),
    );
    return () => (this.listener = undefined);
  }
}

const taps = new Taps();

// Without this permission an exact alarm is silently not set.
async function mayBeExact(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function permission(): Promise<NotifierPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'denied';
  if (await notifee.isChannelBlocked(TREATMENT.id)) return 'denied';
  return (await mayBeExact()) ? 'granted' : 'inexact';
}

export const notifier: Notifier = {
  // One-shot triggers only: repeating ones drift at clock changes and cannot say "every N days".
  async schedule({ id, kind, at }) {
    const channel = CHANNELS[kind];
    await notifee.createChannel({ ...channel, sound: 'default' });
    const type = (await mayBeExact())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(
      {
        id,
        ...REMINDER_WORDS[kind],
        data: { kind },
        android: {
          channelId: channel.id,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      { type: TriggerType.TIMESTAMP, timestamp: Date.parse(at), alarmManager: { type } },
    );
  },
  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  permission,
  async requestPermission() {
    await notifee.requestPermission();
  },
  async openSettings() {
    if (Platform.OS === 'ios') await Linking.openSettings();
    else if ((await permission()) === 'inexact') await notifee.openAlarmPermissionSettings();
    else await notifee.openNotificationSettings();
  },
  onTap: listener => taps.listen(listener),
  onDelivery(topUp) {
    // Setting a trigger is an event too, so topping up on any other would loop.
    const onEvent = async ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) taps.add(detail.notification);
      if (type === EventType.DELIVERED) await topUp();
    };
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent(event => void onEvent(event));
  },
};
