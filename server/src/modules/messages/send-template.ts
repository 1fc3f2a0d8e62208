import { renderTemplateBody } from '../../adapters/messengers/template-body.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Session } from '../../http/session.ts';
import { listChannelTemplates } from '../channels/templates.ts';
import { createTemplateParametersError, createTemplateUnavailableError } from './errors.ts';
import { getChatWithChannel } from './find-message.ts';
import type { MessageView, SendTemplateRequest } from './schemas.ts';
import { queueStaffMessage } from './send-message.ts';

/** Sends an approved template, which the platform accepts after the messaging window has closed. */
export async function sendTemplateMessage(
  dependencies: Dependencies,
  session: Session,
  chatId: string,
  { name, language, parameters, idempotencyKey }: SendTemplateRequest,
): Promise<MessageView> {
  const { chat, channel } = await getChatWithChannel(
    dependencies.database,
    session.businessId,
    chatId,
  );
  const templates = await listChannelTemplates(dependencies, session.businessId, channel.id);
  const template = templates.find(
    (candidate) => candidate.name === name && candidate.language === language,
  );
  if (template?.status !== 'approved') throw createTemplateUnavailableError();
  if (parameters.length !== template.parameterCount) throw createTemplateParametersError();

  return queueStaffMessage(dependencies, session, chat, {
    body: renderTemplateBody(template.body, parameters),
    template: { name, language, parameters },
    idempotencyKey,
  });
}
