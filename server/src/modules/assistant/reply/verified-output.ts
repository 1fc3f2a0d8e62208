import type { LanguageModel } from '../../../adapters/model/language-model.ts';
import { findUnverifiedTimes } from '../../booking/ai/written-times.ts';
import { findUnverifiedContent } from '../guards/unverified-content.ts';
import { requestStructuredOutput } from '../structured-output.ts';
import {
  BOOKING_REPLY_FORMAT,
  replyOutputSchema,
  TEXT_REPLY_FORMAT,
  type ReplyOutput,
} from './reply-output.ts';
import type { ReplyContext } from './reply-types.ts';
import { buildSystemPrompt } from './system-prompt.ts';
import { appendCorrection, buildUserPrompt } from './user-prompt.ts';

/** The texts that the business wrote. Customer messages and earlier AI replies are not sources. */
function listSourceTexts({
  knowledge: { business, config, faqs },
  history,
  booking,
}: ReplyContext): string[] {
  const services = booking?.services ?? [];
  const servicePrices = services.flatMap(({ price }) => price ?? []);
  return [
    business.name,
    business.address ?? '',
    config.greeting,
    config.instructions,
    ...faqs.flatMap(({ question, answer }) => [question, answer]),
    ...history.filter(({ sender }) => sender === 'staff').map(({ body }) => body),
    ...services.map(({ name }) => name),
    ...servicePrices.map((price) => `price ${price} ${business.currency ?? ''}`),
  ];
}

/** The chat's older staff messages are loaded only if the reply fails the check without them. */
async function listUnverifiedPricesAndLinks(
  context: ReplyContext,
  reply: string,
  texts: string[],
): Promise<string[]> {
  if (findUnverifiedContent(reply, texts).length === 0) return [];
  return findUnverifiedContent(reply, [...texts, ...(await context.loadStaffTexts())]);
}

/** This applies without a calendar too, where "See you at 3 pm" would be a false booking. */
function listUnverifiedTimes(context: ReplyContext, reply: string, texts: string[]): string[] {
  const { business } = context.knowledge;
  return findUnverifiedTimes(reply, {
    texts,
    openingHours: business.openingHours,
    booking: context.booking ?? { business, upcomingVisits: [] },
  });
}

async function listUnverifiedContent(
  context: ReplyContext,
  { reply, action, isUncertain }: ReplyOutput,
): Promise<string[]> {
  // The text of an uncertain output is discarded, so it needs no check.
  if (isUncertain) return [];

  const texts = listSourceTexts(context);
  // Staff may agree to any time in a draft, and the booking module checks the text of an action.
  const shouldCheckTimes = context.task === 'reply' && action === null;
  return [
    ...(await listUnverifiedPricesAndLinks(context, reply, texts)),
    ...(shouldCheckTimes ? listUnverifiedTimes(context, reply, texts) : []),
  ];
}

/** Staff review a draft, so an uncertain one is kept. It may look up slots, but changes no visit. */
function toDraftOutput(output: ReplyOutput): ReplyOutput {
  return {
    ...output,
    isUncertain: false,
    action: output.action?.type === 'find_slots' ? output.action : null,
  };
}

async function requestOutput(
  languageModel: LanguageModel,
  context: ReplyContext,
  userPrompt: string,
): Promise<{ output: ReplyOutput; unverifiedContent: string[] }> {
  const request = {
    systemPrompt: buildSystemPrompt(context),
    userPrompt,
    outputFormat: context.booking ? BOOKING_REPLY_FORMAT : TEXT_REPLY_FORMAT,
    signal: context.signal,
  };
  const modelOutput = await requestStructuredOutput(languageModel, request, replyOutputSchema);
  const output = context.task === 'draft' ? toDraftOutput(modelOutput) : modelOutput;
  return { output, unverifiedContent: await listUnverifiedContent(context, output) };
}

/**
 * Requests a reply whose money amounts, links and times all come from the business. It regenerates
 * once, and returns null if the second reply fails that check too.
 */
export async function requestVerifiedOutput(
  languageModel: LanguageModel,
  context: ReplyContext,
): Promise<ReplyOutput | null> {
  const userPrompt = buildUserPrompt(context);
  const firstAttempt = await requestOutput(languageModel, context, userPrompt);
  if (firstAttempt.unverifiedContent.length === 0) return firstAttempt.output;

  const secondAttempt = await requestOutput(
    languageModel,
    context,
    appendCorrection(userPrompt, firstAttempt.unverifiedContent),
  );
  return secondAttempt.unverifiedContent.length === 0 ? secondAttempt.output : null;
}
