import type {
  PushPermission,
  PushService,
  PushTarget,
  PushToken,
} from '../../src/services/pushService';

interface FakePushService extends PushService {
  permission: PushPermission;
  /** What the user answers when the permission prompt is shown. */
  promptResult: PushPermission;
  /** Every token that this device has had, oldest first. */
  issuedTokens: string[];
  dismissedChatIds: string[];
  rotateToken(): void;
  /** Delivers a notification in the foreground, and returns whether it was shown. */
  emitNotification(target: PushTarget): boolean;
  /** Without a subscriber the tap is kept for the first one, as on a cold start. */
  tapNotification(target: PushTarget): void;
}

export function createFakePushService(
  initialPermission: PushPermission = 'requestable',
): FakePushService {
  const issuedTokens: string[] = [];
  const tokenListeners = new Set<(token: PushToken) => void>();
  const tapListeners = new Set<(target: PushTarget) => void>();
  let foregroundFilter: ((target: PushTarget) => boolean) | undefined;
  let launchTarget: PushTarget | undefined;
  let currentToken = issueToken();

  function issueToken(): PushToken {
    const token = `fake-push-token-${Math.random().toString(36).slice(2)}`;
    issuedTokens.push(token);
    return { token, platform: 'ios' };
  }

  const service: FakePushService = {
    permission: initialPermission,
    promptResult: 'granted',
    issuedTokens,
    dismissedChatIds: [],
    getPermission: () => Promise.resolve(service.permission),
    requestPermission() {
      if (service.permission === 'requestable') service.permission = service.promptResult;
      return Promise.resolve(service.permission);
    },
    getToken: () => Promise.resolve(currentToken),
    subscribeToTokenChanges(listener) {
      tokenListeners.add(listener);
      return () => void tokenListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      return () => void tapListeners.delete(listener);
    },
    setForegroundFilter(shouldShow) {
      foregroundFilter = shouldShow;
      return () => {
        foregroundFilter = undefined;
      };
    },
    dismissChatNotifications(chatId) {
      service.dismissedChatIds.push(chatId);
      return Promise.resolve();
    },
    rotateToken() {
      currentToken = issueToken();
      tokenListeners.forEach((listener) => listener(currentToken));
    },
    emitNotification: (target) => foregroundFilter?.(target) ?? false,
    tapNotification(target) {
      if (tapListeners.size === 0) launchTarget = target;
      tapListeners.forEach((listener) => listener(target));
    },
  };
  return service;
}
