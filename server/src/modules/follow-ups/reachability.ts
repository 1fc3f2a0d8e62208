import type {
  FollowUpReason,
  FollowUpRule,
  FollowUpTemplate,
  RuleText,
} from '../../db/schema/follow-ups.ts';
import { selectReplyLanguage, type LanguagePolicy } from '../../i18n/languages.ts';
import { isWindowOpen, type CustomerChat } from '../channels/customer-chats.ts';
import { getPlatformTemplateName } from './platform-templates.ts';

/** The text for a customer, then the fallbacks whose template may be approved instead. */
type TextChoices = [RuleText, ...RuleText[]];

export interface SendTarget {
  chatId: string;
  text: RuleText;
  /** Set if the messaging window is closed. */
  platformTemplate: FollowUpTemplate | null;
}

export function selectTexts(
  rule: FollowUpRule,
  customerLanguage: string | null,
  policy: LanguagePolicy,
): TextChoices {
  const language = selectReplyLanguage(customerLanguage, policy);
  const translation = rule.translations.find((text) => text.language === language);
  const defaultText = { language: policy.defaultLanguage, template: rule.template };
  return translation ? [translation, defaultText] : [defaultText];
}

/** Prefers a chat whose window is open at sendAt, then one with an approved template. */
export function findSendTarget(
  customerChats: CustomerChat[],
  texts: TextChoices,
  storedTemplates: FollowUpTemplate[],
  sendAt: Date,
): SendTarget | undefined {
  const connectedChats = customerChats.filter((chat) => chat.isConnected);
  const openChat = connectedChats.find((chat) => isWindowOpen(chat, sendAt));
  if (openChat) return { chatId: openChat.id, text: texts[0], platformTemplate: null };

  for (const chat of connectedChats) {
    const approvedTemplates = storedTemplates.filter(
      ({ channelId, status }) => channelId === chat.channelId && status === 'approved',
    );
    for (const text of texts) {
      const platformTemplate = approvedTemplates.find(
        ({ name }) => name === getPlatformTemplateName(text.template),
      );
      if (platformTemplate) return { chatId: chat.id, text, platformTemplate };
    }
  }
  return undefined;
}

/** Explains why findSendTarget found nothing among customerChats. */
export function getUnreachableReason(customerChats: CustomerChat[]): FollowUpReason {
  if (customerChats.length === 0) return 'no_chat';
  return customerChats.some((chat) => chat.isConnected) ? 'window_closed' : 'channel_error';
}
