import { z } from 'zod';
import type { MessageTemplate, TemplateClient, TemplateStatus } from '../channel-adapter.ts';
import { getCredential } from '../credentials.ts';
import type { ChannelConnection } from '../messenger.ts';
import type { CallGraph } from '../meta/graph-api.ts';
import { toLenientArraySchema } from '../payload.ts';
import { countTemplateParameters, renderTemplateBody } from '../template-body.ts';

/** WhatsApp has no plain code for these languages. */
const REGIONAL_LANGUAGE_CODES: Partial<Record<string, string>> = { pt: 'pt_BR' };

const componentSchema = z.object({
  type: z.string(),
  text: z.string().optional(),
  buttons: z.array(z.object({ type: z.string(), url: z.string().optional() })).optional(),
});
const templateSchema = z.object({
  name: z.string(),
  language: z.string(),
  status: z.string(),
  components: z.array(componentSchema),
});
const templatePageSchema = z.object({
  data: toLenientArraySchema(templateSchema),
  paging: z
    .object({ next: z.string().optional(), cursors: z.object({ after: z.string() }).optional() })
    .optional(),
});
const createdTemplateSchema = z.object({ status: z.string().default('PENDING') });

function toTemplateStatus(status: string): TemplateStatus {
  if (status === 'APPROVED') return 'approved';
  return status === 'PENDING' || status === 'IN_APPEAL' ? 'pending' : 'rejected';
}

/** Foyer supplies only the numbered placeholders of the body: no media, codes or named values. */
function isSendable({ type, text, buttons }: z.infer<typeof componentSchema>): boolean {
  if (buttons) {
    return buttons.every(
      (button) =>
        ['QUICK_REPLY', 'PHONE_NUMBER', 'URL'].includes(button.type) && !button.url?.includes('{{'),
    );
  }
  if (text === undefined) return false;
  return !(type === 'BODY' ? renderTemplateBody(text, []) : text).includes('{{');
}

function toMessageTemplates({
  name,
  language,
  status,
  components,
}: z.infer<typeof templateSchema>): MessageTemplate[] {
  const body = components.find((component) => component.type === 'BODY')?.text;
  if (body === undefined || !components.every(isSendable)) return [];
  return [
    {
      name,
      language,
      status: toTemplateStatus(status),
      body,
      parameterCount: countTemplateParameters(body),
    },
  ];
}

function getTemplatesPath(connection: ChannelConnection): string {
  return `${getCredential(connection, 'businessAccountId')}/message_templates`;
}

export function createWhatsAppTemplateClient(callGraph: CallGraph): TemplateClient {
  return {
    async listTemplates(connection) {
      const accessToken = getCredential(connection, 'accessToken');
      const templates: MessageTemplate[] = [];
      let cursor: string | undefined;
      do {
        const query = {
          fields: 'name,language,status,components',
          limit: '250',
          ...(cursor && { after: cursor }),
        };
        const page = await callGraph(
          getTemplatesPath(connection),
          { accessToken, query },
          templatePageSchema,
        );
        templates.push(...page.data.flatMap(toMessageTemplates));
        cursor = page.paging?.next && page.paging.cursors?.after;
      } while (cursor);
      return templates;
    },

    async createTemplate(connection, { name, category, body, exampleParameters, ...draft }) {
      const language = REGIONAL_LANGUAGE_CODES[draft.language] ?? draft.language;
      const example = exampleParameters.length > 0 ? { body_text: [exampleParameters] } : undefined;
      const json = {
        name,
        language,
        category: category.toUpperCase(),
        components: [{ type: 'BODY', text: body, example }],
      };
      const { status } = await callGraph(
        getTemplatesPath(connection),
        { method: 'POST', accessToken: getCredential(connection, 'accessToken'), json },
        createdTemplateSchema,
      );
      return {
        name,
        language,
        status: toTemplateStatus(status),
        body,
        parameterCount: countTemplateParameters(body),
      };
    },
  };
}
