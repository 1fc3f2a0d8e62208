import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().min(1);

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address'),
  DATABASE_POOL_SIZE: countSchema.default(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  PUBLIC_URL: httpUrlSchema,
  APP_URL: z.string().default('foyer://'),
  ENCRYPTION_KEY: z
    .base64()
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === 32, 'expected 32 bytes in base64'),
  STORAGE_DIRECTORY: z.string(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: z.string().default('loopback'),
  SIGN_UPS_PER_ADDRESS_PER_HOUR: countSchema.default(100),
  REPLY_CONCURRENCY_PER_BUSINESS: countSchema.default(1000),
  ALLOWED_PRIVATE_HOSTS: z
    .string()
    .transform((text) => text.split(',').map((host) => host.trim()))
    .default([]),
  MODEL_BASE_URL: httpUrlSchema,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_REASONING_EFFORT: z.string().optional(),
  TELEGRAM_API_URL: httpUrlSchema.optional(),
  WHATSAPP_API_URL: httpUrlSchema.optional(),
  INSTAGRAM_API_URL: httpUrlSchema.optional(),
  INSTAGRAM_APP_ID: z.string().optional(),
  INSTAGRAM_APP_SECRET: z.string().optional(),
  INSTAGRAM_VERIFY_TOKEN: z.string().optional(),
  INSTAGRAM_HUMAN_AGENT: z.stringbool().default(false),
  META_APP_SECRET: z.string().optional(),
  GRAPH_API_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/)
    .optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  IOS_BUNDLE_ID: z.string().default('app.foyer.mobile'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  SUPPORT_EMAIL: z.email().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {}

/** Throws a ConfigError that names every missing or invalid setting. A blank value is unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  throw new ConfigError(['Invalid settings:', ...problems].join('\n'));
}
