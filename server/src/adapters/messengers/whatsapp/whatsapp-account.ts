import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { CredentialsError, type ChannelAccount } from '../channel-adapter.ts';
import { checkCredential, createRandomSecret } from '../credentials.ts';
import { signWithAppSecret, type CallGraph } from '../meta/graph-api.ts';
import { toLenientSchema } from '../payload.ts';

const REQUIRED_PERMISSIONS = ['whatsapp_business_messaging', 'whatsapp_business_management'];

const permissionsSchema = z.object({
  data: z.array(z.object({ permission: z.string(), status: z.string() })),
});
const phoneNumbersSchema = z.object({
  data: z.array(z.object({ id: z.string(), display_phone_number: z.string() })),
});
/** `expires_at` is 0 for a token that never expires. */
const tokenInfoSchema = z.object({
  data: toLenientSchema(z.object({ app_id: z.string(), expires_at: z.number().default(0) })),
});

export interface WhatsAppCredentials {
  accessToken: string;
  phoneNumberId: string;
  businessAccountId: string;
  appSecret: string;
}

/** The ids become URL path segments and the token a header value. */
function checkFormat({ accessToken, phoneNumberId, businessAccountId }: WhatsAppCredentials): void {
  if (!/^\d+$/.test(phoneNumberId)) throw new CredentialsError('unknown_phone_number');
  if (!/^\d+$/.test(businessAccountId)) throw new CredentialsError('unknown_business_account');
  if (!/^[!-~]+$/.test(accessToken)) throw new CredentialsError('invalid_token');
}

/** Each request adds one credential, so that a refusal identifies the wrong one. */
export async function identifyWhatsAppAccount(
  callGraph: CallGraph,
  input: WhatsAppCredentials,
): Promise<ChannelAccount> {
  checkFormat(input);
  const { accessToken, phoneNumberId, businessAccountId, appSecret } = input;

  const permissions = await checkCredential(
    callGraph('me/permissions', { accessToken }, permissionsSchema),
    'invalid_token',
  );
  const grantedPermissions = permissions.data
    .filter(({ status }) => status === 'granted')
    .map(({ permission }) => permission);
  if (!REQUIRED_PERMISSIONS.every((permission) => grantedPermissions.includes(permission))) {
    throw new CredentialsError('permission_missing');
  }

  const { data: tokenInfo } = await checkCredential(
    callGraph('debug_token', { accessToken, query: { input_token: accessToken } }, tokenInfoSchema),
    'invalid_token',
  );
  if (tokenInfo && tokenInfo.expires_at !== 0) throw new CredentialsError('temporary_token');

  const query = { appsecret_proof: signWithAppSecret(accessToken, appSecret) };
  await checkCredential(
    callGraph('me/permissions', { accessToken, query }, permissionsSchema),
    'invalid_app_secret',
  );

  const phoneNumbers = await checkCredential(
    callGraph(`${businessAccountId}/phone_numbers`, { accessToken }, phoneNumbersSchema),
    'unknown_business_account',
  );
  const phoneNumber = phoneNumbers.data.find(({ id }) => id === phoneNumberId);
  if (!phoneNumber) throw new CredentialsError('unknown_phone_number');

  const digits = phoneNumber.display_phone_number.replace(/\D/g, '');
  return {
    externalAccountId: phoneNumberId,
    accountName: parsePhoneNumberFromString(`+${digits}`)?.formatInternational() ?? `+${digits}`,
    shareUrl: `https://wa.me/${digits}`,
    credentials: {
      accessToken,
      businessAccountId,
      appSecret,
      verifyToken: createRandomSecret(),
      ...(tokenInfo && { appId: tokenInfo.app_id }),
    },
  };
}
