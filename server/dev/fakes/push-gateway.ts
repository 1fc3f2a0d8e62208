import type { PushGateway, PushMessage } from '../../src/adapters/push/push-gateway.ts';

export interface FakePushGateway extends PushGateway {
  sentMessages: PushMessage[];
  /** Messages to these tokens fail as they do after the app is uninstalled. */
  invalidTokens: Set<string>;
  isReachable: boolean;
}

export function createFakePushGateway(): FakePushGateway {
  const gateway: FakePushGateway = {
    sentMessages: [],
    invalidTokens: new Set(),
    isReachable: true,
    sendMessages(messages) {
      if (!gateway.isReachable) {
        return Promise.reject(new Error('fake push gateway is unreachable'));
      }
      const refusedMessages = messages.filter(({ token }) => gateway.invalidTokens.has(token));
      gateway.sentMessages.push(
        ...messages.filter((message) => !refusedMessages.includes(message)),
      );
      return Promise.resolve(
        refusedMessages.map(({ token }) => ({
          token,
          isTokenInvalid: true,
          reason: 'Unregistered',
        })),
      );
    },
  };
  return gateway;
}
