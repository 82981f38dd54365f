import { beforeEach, expect, it, vi } from 'vitest';
import { notifier } from './notifier.ts';
import { clearReminders, reconcileReminders } from './reconcile.ts';

// Behaves as Notifee's Android source says that it does, faults included.
const phone = vi.hoisted(() => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'android' }, Linking: {} }));
vi.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT_AND_ALLOW_WHILE_IDLE: 3 },
  AndroidImportance: { DEFAULT: 3, HIGH: 4 },
  AndroidNotificationSetting: { DISABLED: 0 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    getNotificationSettings: async () => ({
      authorizationStatus: phone.authorized,
      android: { alarm: phone.alarm },
    }),
    isChannelBlocked: async id => id === phone.blocked,
    createChannel: async channel => phone.channels.set(channel.id, channel),
    createTriggerNotification(notification, trigger) {
      if (trigger.timestamp <= Date.now() || notification.id === phone.refused)
        throw new Error('Refused.');
      phone.listed.add(notification.id);
      const hasSound = phone.channels.get(notification.android.channelId)?.sound;
      if (hasSound && (phone.alarm || trigger.alarmManager.type !== 3))
        phone.alarms.set(notification.id, trigger);
      return Promise.resolve();
    },
    getTriggerNotificationIds: async () => [...phone.listed],
    cancelTriggerNotification: async id =>
      [phone.listed, phone.alarms].map(held => held.delete(id)),
    cancelAllNotifications: async () => [phone.listed, phone.alarms].map(held => held.clear()),
    getInitialNotification: async () => phone.launchedBy,
    onBackgroundEvent: handler => (phone.emit = handler),
    onForegroundEvent: () => undefined,
  },
}));

beforeEach(() => {
  const held = { channels: new Map(), alarms: new Map(), listed: new Set() };
  Object.assign(phone, held, { authorized: 1, alarm: 1, blocked: '', refused: '' });
});

const inHours = (id, hours) => ({
  id,
  kind: 'dose',
  at: new Date(Date.now() + hours * 3_600_000).toISOString(),
});
const hold = (...reminders) => reconcileReminders(notifier, () => reminders);

it('sets exact alarms where it may, and inexact ones that still ring where it may not', async () => {
  await hold(inHours('first', 1));
  expect([await notifier.permission(), phone.alarms.get('first').alarmManager.type]).toEqual([
    'granted',
    3,
  ]);
  phone.alarm = 0;
  phone.alarms.clear();
  await hold(inHours('first', 1));
  expect([await notifier.permission(), phone.alarms.get('first').alarmManager.type]).toEqual([
    'inexact',
    1,
  ]);
});

it.each([{ authorized: 0 }, { blocked: 'treatment' }])('reads %o as denied', async setting => {
  Object.assign(phone, setting);
  expect(await notifier.permission()).toBe('denied');
});

it('cancels what is no longer wanted, but not a late alarm that still is', async () => {
  await hold(inHours('late', 1), inHours('stale', 2));
  await hold(inHours('late', -0.5), inHours('new', 3));
  expect([...phone.alarms.keys()]).toEqual(['late', 'new']);
});

it('sets the rest when one is refused', async () => {
  phone.refused = 'first';
  await hold(inHours('first', 1), inHours('second', 2));
  expect([...phone.alarms.keys()]).toEqual(['second']);
});

it('leaves nothing behind when sign-out comes while reminders are being set', async () => {
  await Promise.all([hold(inHours('first', 1)), clearReminders(notifier)]);
  expect(phone.listed.size).toBe(0);
});

it('tops up on delivery only', async () => {
  const topUp = vi.fn();
  notifier.onDelivery(topUp);
  for (const type of [7, 3, 0]) await phone.emit({ type, detail: {} });
  expect(topUp).toHaveBeenCalledOnce();
});

it('routes a launching tap once, when a screen is ready, and each later tap', async () => {
  const notification = { id: 'launch', data: { kind: 'dose' } };
  const opened = [];
  phone.launchedBy = { notification };
  notifier.onDelivery(vi.fn());
  await phone.emit({ type: 1, detail: { notification } });
  notifier.onTap(kind => opened.push(kind));
  await expect.poll(() => opened).toEqual(['dose']);
  await phone.emit({ type: 1, detail: { notification } });
  await phone.emit({ type: 1, detail: { notification: { id: 'later', data: { kind: 'visit' } } } });
  expect(opened).toEqual(['dose', 'visit']);
});
