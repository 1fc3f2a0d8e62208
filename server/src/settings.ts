import type { Config } from './config.ts';

export interface Timing {
  /** From receipt of a message until its chat is handed off. The promise is 15 s. */
  replyDeadlineMs: number;
  /** The end of that time, kept free of model calls for storing and sending the reply. */
  sendReserveMs: number;
  /** A draft is replaced only if the model has this much more time left than the draft took. */
  redraftMarginMs: number;
  /** How long a killed process keeps other processes from answering a chat. */
  leaseMs: number;
  /** A reply that is ready sooner is sent without a typing indicator. */
  typingDelayMs: number;
  /** The delay before the first retry of a send. It doubles with each attempt. */
  sendRetryDelayMs: number;
  /** After this time without a result, the outcome of a send is unknown. */
  sendTimeoutMs: number;
}

/** The part of the configuration that modules read. The rest configures adapters. */
export interface Settings {
  databaseUrl: string;
  publicUrl: string;
  /** The prefix of links into the app. */
  appUrl: string;
  trustedProxies: string;
  signUpsPerAddressPerHour: number;
  supportEmail: string | undefined;
  timing: Timing;
}

export function createSettings(config: Config): Settings {
  return {
    databaseUrl: config.DATABASE_URL,
    publicUrl: config.PUBLIC_URL,
    appUrl: config.APP_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    signUpsPerAddressPerHour: config.SIGN_UPS_PER_ADDRESS_PER_HOUR,
    supportEmail: config.SUPPORT_EMAIL,
    timing: {
      replyDeadlineMs: 13_500,
      sendReserveMs: 2_500,
      redraftMarginMs: 2_000,
      leaseMs: 4_000,
      typingDelayMs: 250,
      sendRetryDelayMs: 500,
      sendTimeoutMs: 45_000,
    },
  };
}
