import { and, eq, exists, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery, getOnlyRow } from '../../db/queries.ts';
import {
  assistantConfigs,
  faqs,
  type AssistantConfig,
  type Faq,
} from '../../db/schema/assistant.ts';
import { businesses, type Business } from '../../db/schema/businesses.ts';
import { integrations } from '../../db/schema/integrations.ts';

export type KnowledgeFaq = Pick<Faq, 'id' | 'question' | 'answer'>;

/** Everything that the owner has saved for the assistant. It holds no customer data. */
export interface AssistantKnowledge {
  business: Business;
  config: AssistantConfig;
  faqs: KnowledgeFaq[];
  hasBookingProvider: boolean;
}

/** The columns of AssistantKnowledge, for a query that joins businesses and assistant_configs. */
export function selectKnowledge(database: Database): {
  business: typeof businesses;
  config: typeof assistantConfigs;
  faqs: SQL<KnowledgeFaq[]>;
  hasBookingProvider: SQL<boolean>;
} {
  // The fixed order keeps the prompt identical between calls, for the model's prefix cache.
  const faqList = sql<KnowledgeFaq[]>`(
    select coalesce(json_agg(
      json_build_object('id', ${faqs.id}, 'question', ${faqs.question}, 'answer', ${faqs.answer})
      order by ${faqs.createdAt}, ${faqs.id}
    ), '[]')
    from ${faqs} where ${faqs.businessId} = ${businesses.id}
  )`;
  const bookingProvider = database
    .select({ id: integrations.id })
    .from(integrations)
    .where(
      and(
        eq(integrations.businessId, businesses.id),
        eq(integrations.kind, 'booking'),
        ne(integrations.status, 'disconnected'),
      ),
    );
  return {
    business: businesses,
    config: assistantConfigs,
    faqs: faqList,
    hasBookingProvider: exists(bookingProvider).mapWith(Boolean),
  };
}

const getKnowledgeQuery = definePreparedQuery((database) =>
  database
    .select(selectKnowledge(database))
    .from(businesses)
    .innerJoin(assistantConfigs, eq(assistantConfigs.businessId, businesses.id))
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .prepare('load_assistant_knowledge'),
);

export async function loadAssistantKnowledge(
  database: Database,
  businessId: string,
): Promise<AssistantKnowledge> {
  return getOnlyRow(await getKnowledgeQuery(database).execute({ businessId }));
}
