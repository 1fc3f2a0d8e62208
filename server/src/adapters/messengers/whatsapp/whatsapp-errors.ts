import { MessengerError, type ChannelErrorCode, type MessengerErrorKind } from '../messenger.ts';
import { isPermissionErrorCode, type GraphError } from '../meta/graph-api.ts';

const CHANNEL_ERRORS: Partial<Record<number, ChannelErrorCode>> = {
  0: 'token_revoked',
  190: 'token_revoked',
  3: 'permission_missing',
  133010: 'permission_missing',
  368: 'account_restricted',
  131031: 'account_restricted',
  131042: 'payment_required',
};

const MESSAGE_ERRORS: Partial<Record<number, MessengerErrorKind>> = {
  131026: 'recipient_unreachable',
  131050: 'recipient_unreachable',
  131047: 'window_closed',
  4: 'transient',
  80007: 'transient',
  130429: 'transient',
  131016: 'transient',
  131056: 'transient',
  131057: 'transient',
};

export function classifyWhatsAppError({ code, message = '' }: GraphError): MessengerError | null {
  const description = `WhatsApp error code ${code}: ${message}`;
  const channelErrorCode = isPermissionErrorCode(code)
    ? 'permission_missing'
    : CHANNEL_ERRORS[code];
  if (channelErrorCode) {
    return new MessengerError('channel_error', description, { channelErrorCode });
  }
  const kind = MESSAGE_ERRORS[code];
  return kind ? new MessengerError(kind, description) : null;
}
