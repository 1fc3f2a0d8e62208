import { z } from 'zod';
import { timestampSchema } from '../../../http/schemas.ts';

export const faqContentSchema = z
  .object({
    question: z.string().trim().min(1).max(300),
    answer: z.string().trim().min(1).max(2000),
  })
  .meta({ id: 'FaqContent' });

export const updateFaqRequestSchema = faqContentSchema.partial().meta({ id: 'UpdateFaqRequest' });

export const faqSchema = z
  .object({
    id: z.uuid(),
    question: z.string(),
    answer: z.string(),
    /** AI replies to customers that used this FAQ in the last 30 days. */
    useCount: z.int(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Faq' });

export const faqSuggestionSchema = z
  .object({ id: z.uuid(), question: z.string(), answer: z.string() })
  .meta({ id: 'FaqSuggestion' });

export const starterQuestionSchema = z
  .object({ question: z.string() })
  .meta({ id: 'StarterQuestion' });

export type FaqContent = z.infer<typeof faqContentSchema>;
export type FaqView = z.infer<typeof faqSchema>;
export type FaqSuggestionView = z.infer<typeof faqSuggestionSchema>;
export type StarterQuestion = z.infer<typeof starterQuestionSchema>;
