import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushService } from './expoPushService';

jest.mock('expo-notifications', () => {
  const createSubscription = () => ({ remove: jest.fn() });
  return {
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
    addNotificationReceivedListener: jest.fn(createSubscription),
    addNotificationResponseReceivedListener: jest.fn(createSubscription),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(() => Promise.resolve({ status: 'granted' })),
    scheduleNotificationAsync: jest.fn(() => Promise.resolve('')),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const library = jest.mocked(Notifications);
const { GRANTED, UNDETERMINED, DENIED } = Notifications.PermissionStatus;
const isAndroid = Platform.OS === 'android';
const TARGET = { screen: 'chat', chatId: 'chat-1' };
const CONTENT = { title: 'Ana Silva', body: 'Needs a reply from your team.', data: TARGET };

function createNotification(
  data: Record<string, unknown> = TARGET,
  overrides: Partial<Notifications.NotificationRequest> = {},
): Notifications.Notification {
  const content = { ...CONTENT, data, subtitle: null, categoryIdentifier: null, sound: null };
  return {
    date: 1000,
    request: { identifier: 'chat:1', trigger: { type: 'push' }, content, ...overrides },
  };
}

function emitNotification(notification: Notifications.Notification): void {
  library.addNotificationReceivedListener.mock.lastCall?.[0](notification);
}

function emitTap(notification: Notifications.Notification): void {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0]({
    notification,
    actionIdentifier: 'default',
  });
}

function subscribeToTaps(): jest.Mock {
  const listener = jest.fn();
  createExpoPushService().subscribeToTaps(listener);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    { status: GRANTED, granted: true, canAskAgain: true, expected: 'granted' },
    { status: UNDETERMINED, granted: false, canAskAgain: true, expected: 'requestable' },
    { status: DENIED, granted: false, canAskAgain: true, expected: 'requestable' },
    { status: DENIED, granted: false, canAskAgain: false, expected: 'denied' },
    { status: DENIED, granted: true, canAskAgain: true, expected: 'denied' },
  ])(
    'is $expected for status $status, granted $granted, canAskAgain $canAskAgain',
    async ({ expected, ...response }) => {
      library.getPermissionsAsync.mockResolvedValue({ ...response, expires: 'never' });

      expect(await createExpoPushService().getPermission()).toBe(expected);
    },
  );

  it('is requested with a notification channel on Android only', async () => {
    await createExpoPushService().requestPermission();

    expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

it('returns the native token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({
    type: isAndroid ? 'android' : 'ios',
    data: 'a1b2',
  });

  expect(await createExpoPushService().getToken()).toEqual({
    token: 'a1b2',
    platform: Platform.OS,
  });
});

describe('a tap', () => {
  it('is reported if it started the app', () => {
    library.getLastNotificationResponse.mockReturnValueOnce({
      notification: createNotification(),
      actionIdentifier: 'default',
    });

    expect(subscribeToTaps()).toHaveBeenCalledWith(TARGET);
  });

  it('is reported once if the system repeats it', () => {
    const listener = subscribeToTaps();

    emitTap(createNotification());
    emitTap(createNotification());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is reported again for a later notification of the same chat', () => {
    const listener = subscribeToTaps();

    emitTap(createNotification());
    emitTap({ ...createNotification(), date: 2000 });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is ignored if its screen is unknown', () => {
    const listener = subscribeToTaps();

    emitTap(createNotification({ screen: 'unknown' }));

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('in the foreground', () => {
  it.each([true, false])('sets shouldShowBanner to the filter result %s', async (isShown) => {
    createExpoPushService().setForegroundFilter(() => isShown);
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(createNotification())).toMatchObject({
      shouldShowBanner: isShown,
    });
  });

  it('presents a local copy of a push on Android only', () => {
    const localCopy = { identifier: 'chat:1', content: CONTENT, trigger: { channelId: 'default' } };
    createExpoPushService().setForegroundFilter(() => true);

    emitNotification(createNotification());

    expect(library.scheduleNotificationAsync.mock.calls).toEqual(isAndroid ? [[localCopy]] : []);
  });

  it('does not copy a local notification', () => {
    createExpoPushService().setForegroundFilter(() => true);

    emitNotification(createNotification(TARGET, { trigger: { channelId: 'default' } }));

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

it('dismisses only the notifications of the given chat', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification(),
    createNotification({ screen: 'chat', chatId: 'chat-2' }, { identifier: 'chat:2' }),
  ]);

  await createExpoPushService().dismissChatNotifications('chat-2');

  expect(library.dismissNotificationAsync.mock.calls).toEqual([['chat:2']]);
});
