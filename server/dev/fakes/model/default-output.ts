import { z } from 'zod';
import type { ModelRequest } from '../../../src/adapters/model/language-model.ts';
import type { ReplyLanguage } from '../../../src/i18n/languages.ts';
import {
  EMPTY_REPLY_OUTPUT,
  type ReplyOutput,
} from '../../../src/modules/assistant/reply/reply-output.ts';
import { answerBookingRequest } from './booking-dialogue.ts';
import { findMatchingFaq } from './match-faq.ts';
import { parseDataSection, parseReplyPrompt, type ParsedReplyPrompt } from './parse-prompt.ts';

const CANNED_REPLIES: Record<ReplyLanguage, string> = {
  en: 'Thanks for your message! How can I help?',
  es: '¡Gracias por tu mensaje! ¿En qué puedo ayudarte?',
  pt: 'Agradecemos sua mensagem! Como posso ajudar?',
  fr: 'Merci pour votre message ! Comment puis-je vous aider ?',
  de: 'Danke für deine Nachricht! Wie kann ich helfen?',
  it: 'Grazie per il messaggio! Come posso aiutare?',
  tr: 'Mesajınız için teşekkürler! Nasıl yardımcı olabilirim?',
  pl: 'Dziękujemy za wiadomość! W czym mogę pomóc?',
  ru: 'Спасибо за сообщение! Чем могу помочь?',
  uk: 'Дякуємо за повідомлення! Чим можу допомогти?',
  kk: 'Хабарламаңызға рахмет! Қалай көмектесе аламын?',
  ar: 'شكرًا على رسالتك! كيف يمكنني المساعدة؟',
  he: 'תודה על ההודעה! איך אפשר לעזור?',
  id: 'Terima kasih atas pesannya! Ada yang bisa dibantu?',
};

const exchangeSchema = z.object({ customerMessages: z.array(z.string()), staffAnswer: z.string() });

function answerFromBusinessFacts(
  text: string,
  { business }: ParsedReplyPrompt,
): string | undefined {
  if (/\bare you (an? )?(real|human|person|bot|ai)\b/i.test(text)) {
    return 'I’m an AI assistant. Our team can step in whenever you need them.';
  }
  if (business.address && /\b(address|where are you)\b/i.test(text)) {
    return `You’ll find us at ${business.address}.`;
  }
  if (business.openingHours && /\b(open|hours)\b/i.test(text)) {
    const lines = Object.entries(business.openingHours).map(
      ([weekday, hours]) => `${weekday}: ${hours}`,
    );
    return ['Our opening hours:', ...lines].join('\n');
  }
  return undefined;
}

function createReplyOutput(prompt: ParsedReplyPrompt): ReplyOutput {
  const customerMessages = prompt.conversation.filter(({ sender }) => sender === 'customer');
  const unansweredMessages = customerMessages.filter(({ isUnanswered }) => isUnanswered);
  // A staff draft can be requested when every message has been answered.
  const texts = (
    unansweredMessages.length > 0 ? unansweredMessages : customerMessages.slice(-1)
  ).map(({ text }) => text);

  const bookingAnswer = answerBookingRequest(prompt);
  // "Book a haircut" shares a word with the FAQ about its price, but does not ask for the price.
  const questions = bookingAnswer ? texts.filter((text) => /how much/i.test(text)) : texts;
  const faqs = [...new Set(questions.flatMap((text) => findMatchingFaq(text, prompt.faqs) ?? []))];

  if (faqs.length === 0 && !bookingAnswer) {
    const reply =
      answerFromBusinessFacts(texts.join('\n'), prompt) ?? CANNED_REPLIES[prompt.language];
    return { ...EMPTY_REPLY_OUTPUT, reply };
  }
  return {
    ...EMPTY_REPLY_OUTPUT,
    reply: [...faqs.map(({ answer }) => answer), bookingAnswer?.reply ?? ''].join('\n\n').trim(),
    faqIds: faqs.map(({ id }) => id),
    action: bookingAnswer?.action ?? null,
  };
}

function createSuggestionOutput({ userPrompt }: ModelRequest): object {
  const { customerMessages, staffAnswer } = parseDataSection(
    userPrompt,
    'exchange',
    exchangeSchema,
  );
  const question = customerMessages.find((text) => text.includes('?'));
  return { isReusable: question !== undefined, question: question ?? '', answer: staffAnswer };
}

/** The deterministic output for a request that no test has scripted. */
export function createDefaultOutput(request: ModelRequest): object {
  return request.outputFormat.name === 'faq_suggestion'
    ? createSuggestionOutput(request)
    : createReplyOutput(parseReplyPrompt(request));
}
