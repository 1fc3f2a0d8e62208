import type { Config } from '../config.ts';
import type { ExternalBookingSystem } from './booking/booking-provider.ts';
import { createEasyAppointments } from './booking/easy-appointments.ts';
import type { CrmProvider } from './crm/crm-provider.ts';
import { createEspoCrm } from './crm/espocrm.ts';
import type { Mailer } from './mail/mailer.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { createMessengers, type Messengers } from './messengers/index.ts';
import { createChatCompletionsModel } from './model/chat-completions-model.ts';
import type { LanguageModel } from './model/language-model.ts';
import { createPublicHttpClient } from './public-http-client.ts';
import { createGorushGateway } from './push/gorush-gateway.ts';
import type { PushGateway } from './push/push-gateway.ts';
import { createDirectoryFileStorage } from './storage/directory-file-storage.ts';
import type { FileStorage } from './storage/file-storage.ts';

/** The outside systems. One that is optional and not configured is null. */
export interface Adapters {
  messengers: Messengers;
  languageModel: LanguageModel;
  easyAppointments: ExternalBookingSystem;
  crm: CrmProvider;
  fileStorage: FileStorage;
  pushGateway: PushGateway | null;
  mailer: Mailer | null;
}

export function createAdapters(config: Config): Adapters {
  const publicHttpClient = createPublicHttpClient(config.ALLOWED_PRIVATE_HOSTS);
  const mailSender = config.MAIL_FROM ?? `Foyer <foyer@${new URL(config.PUBLIC_URL).hostname}>`;
  return {
    messengers: createMessengers({
      publicUrl: config.PUBLIC_URL,
      telegramApiUrl: config.TELEGRAM_API_URL,
      whatsappApiUrl: config.WHATSAPP_API_URL,
      graphApiVersion: config.GRAPH_API_VERSION,
      instagramApiUrl: config.INSTAGRAM_API_URL,
      instagramAppId: config.INSTAGRAM_APP_ID,
      instagramAppSecret: config.INSTAGRAM_APP_SECRET,
      instagramVerifyToken: config.INSTAGRAM_VERIFY_TOKEN,
      instagramHumanAgent: config.INSTAGRAM_HUMAN_AGENT,
      metaAppSecret: config.META_APP_SECRET,
    }),
    languageModel: createChatCompletionsModel({
      baseUrl: config.MODEL_BASE_URL,
      name: config.MODEL_NAME,
      apiKey: config.MODEL_API_KEY,
      reasoningEffort: config.MODEL_REASONING_EFFORT,
    }),
    easyAppointments: createEasyAppointments(publicHttpClient),
    crm: createEspoCrm(publicHttpClient),
    fileStorage: createDirectoryFileStorage(config.STORAGE_DIRECTORY),
    pushGateway: config.PUSH_GATEWAY_URL
      ? createGorushGateway({ url: config.PUSH_GATEWAY_URL, iosBundleId: config.IOS_BUNDLE_ID })
      : null,
    mailer: config.SMTP_URL
      ? createSmtpMailer({ smtpUrl: config.SMTP_URL, from: mailSender })
      : null,
  };
}
