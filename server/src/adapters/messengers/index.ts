import {
  createInstagramAdapter,
  type InstagramAdapter,
  type InstagramSettings,
} from './instagram/instagram-adapter.ts';
import { createTelegramBotAdapter } from './telegram/telegram-bot-adapter.ts';
import { createTelegramBusinessAdapter } from './telegram/telegram-business-adapter.ts';
import type { TelegramAdapter } from './telegram/telegram-client.ts';
import { createWhatsAppAdapter, type WhatsAppAdapter } from './whatsapp/whatsapp-adapter.ts';

const DEFAULT_GRAPH_API_VERSION = 'v26.0';

/** URLs have no trailing slash. Each optional URL defaults to the platform's own. */
export interface MessengerSettings {
  publicUrl: string;
  telegramApiUrl?: string;
  telegramLinkUrl?: string;
  whatsappApiUrl?: string;
  graphApiVersion?: string;
  instagramApiUrl?: string;
  instagramAuthorizeUrl?: string;
  instagramAppId?: string;
  instagramAppSecret?: string;
  instagramVerifyToken?: string;
  instagramHumanAgent?: boolean;
  /** The secret of the Meta app that contains the Instagram app. */
  metaAppSecret?: string;
  appUrlSchemes?: string[];
}

export interface Messengers {
  telegram_bot: TelegramAdapter;
  telegram_business: TelegramAdapter;
  whatsapp: WhatsAppAdapter;
  instagram: InstagramAdapter;
}

function toInstagramSettings(
  settings: MessengerSettings,
  graphApiVersion: string,
): InstagramSettings {
  const { instagramAppId: appId, instagramAppSecret: appSecret } = settings;
  const loginUrls = {
    authorizeUrl: settings.instagramAuthorizeUrl ?? 'https://www.instagram.com/oauth/authorize',
    oauthApiUrl: settings.instagramApiUrl ?? 'https://api.instagram.com',
    redirectUrl: `${settings.publicUrl}/webhooks/instagram/login`,
    appUrlSchemes: settings.appUrlSchemes ?? ['foyer'],
  };
  return {
    apiUrl: settings.instagramApiUrl ?? 'https://graph.instagram.com',
    graphApiVersion,
    login: appId && appSecret ? { appId, appSecret, ...loginUrls } : null,
    signingSecrets: [appSecret, settings.metaAppSecret].flatMap((secret) =>
      secret ? [secret] : [],
    ),
    verifyToken: settings.instagramVerifyToken,
    hasHumanAgentAccess: settings.instagramHumanAgent ?? false,
  };
}

export function createMessengers(settings: MessengerSettings): Messengers {
  const {
    publicUrl,
    graphApiVersion = DEFAULT_GRAPH_API_VERSION,
    whatsappApiUrl = 'https://graph.facebook.com',
  } = settings;
  const telegramSettings = {
    publicUrl,
    apiUrl: settings.telegramApiUrl ?? 'https://api.telegram.org',
    linkUrl: settings.telegramLinkUrl ?? 'https://t.me',
  };
  return {
    telegram_bot: createTelegramBotAdapter(telegramSettings),
    telegram_business: createTelegramBusinessAdapter(telegramSettings),
    whatsapp: createWhatsAppAdapter({ publicUrl, apiUrl: `${whatsappApiUrl}/${graphApiVersion}` }),
    instagram: createInstagramAdapter(toInstagramSettings(settings, graphApiVersion)),
  };
}
