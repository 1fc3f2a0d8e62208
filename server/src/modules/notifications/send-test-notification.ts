import type { Dependencies } from '../../dependencies.ts';
import type { InterfaceLanguage } from '../../i18n/languages.ts';
import { deleteInvalidTokens, findSessionDevice } from './devices.ts';
import {
  createDeviceNotRegisteredError,
  createPushFailedError,
  createPushUnavailableError,
} from './errors.ts';
import { TEST_NOTIFICATION_TEXT } from './texts.ts';

/** Pushes to the session's own device without a job, so that the caller learns the outcome. */
export async function sendTestNotification(
  { database, pushGateway, logger }: Pick<Dependencies, 'database' | 'pushGateway' | 'logger'>,
  sessionId: string,
  language: InterfaceLanguage,
): Promise<void> {
  if (!pushGateway) throw createPushUnavailableError();
  const device = await findSessionDevice(database, sessionId);
  if (!device) throw createDeviceNotRegisteredError();

  const failures = await pushGateway
    .sendMessages([
      {
        ...device,
        title: 'Foyer',
        body: TEST_NOTIFICATION_TEXT[language],
        target: { screen: 'settings' },
        collapseKey: 'test',
      },
    ])
    .catch((error: unknown) => {
      logger.warn({ err: error }, 'push gateway request failed');
      throw createPushFailedError();
    });
  await deleteInvalidTokens(database, failures);
  if (failures.length > 0) throw createPushFailedError();
}
