import { z } from 'zod';
import { sendHttpRequest } from '../http-client.ts';
import type { PushFailure, PushGateway, PushMessage } from './push-gateway.ts';

const MAX_BATCH_SIZE = 100;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** The app creates this notification channel. */
const ANDROID_CHANNEL_ID = 'default';

// gorush passes on the reason code of APNs, and the code or the message text of FCM.
const INVALID_TOKEN_PATTERN =
  /unregistered|expiredtoken|not-?registered|requested entity was not found/i;

const responseSchema = z.object({
  logs: z
    .array(z.object({ type: z.string(), notif_id: z.string().optional(), error: z.string() }))
    .nullish(),
});

interface GorushSettings {
  url: string;
  iosBundleId: string;
}

/** expo-notifications reads the routing data from the payload key `body` on both platforms. */
function createPlatformFields(
  { platform, title, body, target, collapseKey }: PushMessage,
  iosBundleId: string,
): object {
  if (platform === 'ios') {
    return {
      topic: iosBundleId,
      title,
      message: body,
      sound: 'default',
      collapse_id: collapseKey,
      data: { body: target },
    };
  }
  // Without a top-level title this is an FCM data message, whose values must be strings.
  return {
    data: {
      title,
      message: body,
      body: JSON.stringify(target),
      channelId: ANDROID_CHANNEL_ID,
      tag: collapseKey,
    },
  };
}

/** gorush reports failures only when it runs with `core.sync: true`. */
export function createGorushGateway({ url, iosBundleId }: GorushSettings): PushGateway {
  const pushUrl = `${url.replace(/\/+$/, '')}/api/push`;

  async function sendBatch(messages: PushMessage[]): Promise<PushFailure[]> {
    // gorush masks tokens in its response, so each notification has one token and an id.
    const notifications = messages.map((message, index) => ({
      notif_id: String(index),
      tokens: [message.token],
      platform: PLATFORM_CODES[message.platform],
      priority: 'high',
      ...createPlatformFields(message, iosBundleId),
    }));
    const { statusCode, body } = await sendHttpRequest(pushUrl, {
      method: 'POST',
      json: { notifications },
    });
    if (statusCode !== 200) {
      await body.dump();
      throw new Error(`push gateway responded with status ${statusCode}`);
    }

    const { logs } = responseSchema.parse(await body.json());
    return messages.flatMap(({ token }, index) => {
      const log = logs?.find(
        (entry) => entry.type === 'failed-push' && entry.notif_id === String(index),
      );
      return log
        ? [{ token, reason: log.error, isTokenInvalid: INVALID_TOKEN_PATTERN.test(log.error) }]
        : [];
    });
  }

  return {
    async sendMessages(messages) {
      const failures: PushFailure[] = [];
      for (let offset = 0; offset < messages.length; offset += MAX_BATCH_SIZE) {
        failures.push(...(await sendBatch(messages.slice(offset, offset + MAX_BATCH_SIZE))));
      }
      return failures;
    },
  };
}
