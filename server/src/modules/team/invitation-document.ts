import type { CodeDocument } from '../../code-document.ts';
import type { InterfaceLanguage, LocalizedText } from '../../i18n/languages.ts';
import { INVITATION_LIFETIME_DAYS } from './invitation-code.ts';

const TEXTS = {
  title: {
    en: 'Join your team on Foyer',
    es: 'Únete a tu equipo en Foyer',
    pt: 'Junte-se à sua equipe no Foyer',
    de: 'Tritt deinem Team bei Foyer bei',
  },
  introduction: {
    en: 'Open this invitation on a phone with the Foyer app.',
    es: 'Abre esta invitación en un teléfono con la app de Foyer.',
    pt: 'Abra este convite em um celular com o app Foyer.',
    de: 'Öffne diese Einladung auf einem Handy mit der Foyer-App.',
  },
  linkLabel: {
    en: 'Open in Foyer',
    es: 'Abrir en Foyer',
    pt: 'Abrir no Foyer',
    de: 'In Foyer öffnen',
  },
  codeLabel: {
    en: 'Or tap “Join your team” in the app and enter this code:',
    es: 'O toca «Únete a tu equipo» en la app y escribe este código:',
    pt: 'Ou toque em “Junte-se à equipe” no app e digite este código:',
    de: 'Oder tippe in der App auf „Team beitreten“ und gib diesen Code ein:',
  },
  footnote: {
    en: `An invitation works once, within ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore it.`,
    es: `La invitación sirve una sola vez, durante ${INVITATION_LIFETIME_DAYS} días. Si no la esperabas, puedes ignorarla.`,
    pt: `O convite vale uma única vez, por ${INVITATION_LIFETIME_DAYS} dias. Se você não o esperava, pode ignorá-lo.`,
    de: `Eine Einladung gilt einmalig und ${INVITATION_LIFETIME_DAYS} Tage lang. Wenn du sie nicht erwartet hast, kannst du sie ignorieren.`,
  },
} satisfies Record<string, LocalizedText>;

interface InvitationLink {
  code: string;
  url: string;
}

export function createInvitationPage(
  language: InterfaceLanguage,
  { code, url }: InvitationLink,
): CodeDocument {
  return {
    language,
    title: TEXTS.title[language],
    introduction: TEXTS.introduction[language],
    link: { label: TEXTS.linkLabel[language], url },
    codeLabel: TEXTS.codeLabel[language],
    code,
    footnote: TEXTS.footnote[language],
  };
}

/** The invitation page's content, opened by a sentence that names the sender. */
export function createInvitationMail(
  language: InterfaceLanguage,
  link: InvitationLink,
  { inviterName, businessName }: { inviterName: string; businessName: string },
): CodeDocument {
  const page = createInvitationPage(language, link);
  const opening: LocalizedText = {
    en: `${inviterName} invited you to answer customers and book visits for ${businessName}.`,
    es: `${inviterName} te invitó a responder a clientes y reservar citas en ${businessName}.`,
    pt: `${inviterName} convidou você para responder a clientes e marcar horários em ${businessName}.`,
    de: `${inviterName} lädt dich ein, für ${businessName} Nachrichten zu beantworten und Termine zu buchen.`,
  };
  return { ...page, introduction: `${opening[language]} ${page.introduction}` };
}
