import type { BusinessType } from '../../db/schema/businesses.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';

const NOTICES: Record<ReplyLanguage, string> = {
  en: 'I’ve asked our team. Someone will answer you here soon.',
  es: 'He avisado a nuestro equipo. Alguien te responderá por aquí pronto.',
  pt: 'Avisei nossa equipe. Alguém vai responder por aqui em breve.',
  fr: 'J’ai prévenu notre équipe. Quelqu’un vous répondra ici très bientôt.',
  de: 'Ich habe unser Team informiert. Jemand antwortet Ihnen hier in Kürze.',
  it: 'Ho avvisato il nostro team. Qualcuno ti risponderà qui al più presto.',
  tr: 'Ekibimize ilettim. Kısa süre içinde size buradan yanıt verecekler.',
  pl: 'Wiadomość trafiła do naszego zespołu. Ktoś wkrótce tu odpowie.',
  ru: 'Ваше сообщение передано нашей команде. Вам скоро ответят здесь.',
  uk: 'Ваше повідомлення передано нашій команді. Вам скоро дадуть відповідь тут.',
  kk: 'Хабарламаңыз командамызға жіберілді. Жақын арада осында жауап береді.',
  ar: 'أبلغت فريقنا. سيرد عليك أحدهم هنا قريبًا.',
  he: 'העברתי את הפנייה לצוות שלנו. בקרוב יענו לך כאן.',
  id: 'Saya sudah meneruskannya ke tim kami. Seseorang akan segera membalas di sini.',
};

const EMERGENCY_ADVICE: Record<ReplyLanguage, string> = {
  en: 'If this is urgent, please call emergency services.',
  es: 'Si es urgente, llama a los servicios de emergencia.',
  pt: 'Se for urgente, ligue para o serviço de emergência.',
  fr: 'En cas d’urgence, appelez les services de secours.',
  de: 'Wenn es dringend ist, wählen Sie bitte den Notruf.',
  it: 'Se è urgente, chiama il numero di emergenza.',
  tr: 'Durum acilse lütfen acil servisi arayın.',
  pl: 'W nagłym przypadku prosimy zadzwonić pod numer alarmowy.',
  ru: 'Если это срочно, позвоните в скорую помощь.',
  uk: 'Якщо це терміново, зателефонуйте до швидкої допомоги.',
  kk: 'Жағдай шұғыл болса, жедел жәрдемге қоңырау шалыңыз.',
  ar: 'إذا كانت الحالة طارئة، يرجى الاتصال بخدمات الطوارئ.',
  he: 'במקרה דחוף יש להתקשר לשירותי החירום.',
  id: 'Jika mendesak, silakan hubungi layanan darurat.',
};

/** What a customer is told when her chat is handed to a person. */
export function getHandoffNotice(businessType: BusinessType, language: ReplyLanguage): string {
  return businessType === 'clinic'
    ? `${NOTICES[language]} ${EMERGENCY_ADVICE[language]}`
    : NOTICES[language];
}
