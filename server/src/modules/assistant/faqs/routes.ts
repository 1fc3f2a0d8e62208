import { defineRoute, type Route } from '../../../http/route.ts';
import { createPageSchema, idParamsSchema, toSinglePage } from '../../../http/schemas.ts';
import { createFaq, deleteFaq, listFaqs, updateFaq } from './faqs.ts';
import {
  faqContentSchema,
  faqSchema,
  faqSuggestionSchema,
  starterQuestionSchema,
  updateFaqRequestSchema,
} from './schemas.ts';
import { listStarterQuestions } from './starter-questions.ts';
import { approveFaqSuggestion, dismissFaqSuggestion, listFaqSuggestions } from './suggestions.ts';

export const faqRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/faqs',
    operationId: 'listFaqs',
    requiredRole: 'staff',
    response: createPageSchema(faqSchema),
    handle: async (dependencies, { session }) =>
      toSinglePage(await listFaqs(dependencies, session.businessId)),
  }),
  defineRoute({
    method: 'post',
    path: '/faqs',
    operationId: 'createFaq',
    requiredRole: 'owner',
    body: faqContentSchema,
    response: faqSchema,
    status: 201,
    handle: (dependencies, { session, body }) => createFaq(dependencies, session.businessId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/faqs/:id',
    operationId: 'updateFaq',
    requiredRole: 'owner',
    params: idParamsSchema,
    body: updateFaqRequestSchema,
    response: faqSchema,
    handle: (dependencies, { session, params, body }) =>
      updateFaq(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/faqs/:id',
    operationId: 'deleteFaq',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      deleteFaq(dependencies, session.businessId, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/starter-questions',
    operationId: 'listStarterQuestions',
    requiredRole: 'staff',
    response: createPageSchema(starterQuestionSchema),
    handle: async ({ database }, { session, language }) =>
      toSinglePage(await listStarterQuestions(database, session.businessId, language)),
  }),
  defineRoute({
    method: 'get',
    path: '/faq-suggestions',
    operationId: 'listFaqSuggestions',
    requiredRole: 'owner',
    response: createPageSchema(faqSuggestionSchema),
    handle: async ({ database }, { session }) =>
      toSinglePage(await listFaqSuggestions(database, session.businessId)),
  }),
  defineRoute({
    method: 'post',
    path: '/faq-suggestions/:id/approve',
    operationId: 'approveFaqSuggestion',
    requiredRole: 'owner',
    params: idParamsSchema,
    body: faqContentSchema,
    response: faqSchema,
    status: 201,
    handle: (dependencies, { session, params, body }) =>
      approveFaqSuggestion(dependencies, session.businessId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/faq-suggestions/:id',
    operationId: 'dismissFaqSuggestion',
    requiredRole: 'owner',
    params: idParamsSchema,
    handle: (dependencies, { session, params }) =>
      dismissFaqSuggestion(dependencies, session.businessId, params.id),
  }),
];
