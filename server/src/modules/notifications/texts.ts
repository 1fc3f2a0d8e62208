import type { LocalizedText } from '../../i18n/languages.ts';
import type { VisitChange } from './notification.ts';

export const CHAT_EVENT_TEXTS = {
  handoff: {
    en: 'Needs a reply from your team.',
    es: 'Necesita una respuesta de tu equipo.',
    pt: 'Precisa de uma resposta da sua equipe.',
    de: 'Braucht eine Antwort von deinem Team.',
  },
  handoff_reminder: {
    en: 'Still waiting for a reply after 30 minutes.',
    es: 'Sigue esperando respuesta después de 30 minutos.',
    pt: 'Ainda espera uma resposta depois de 30 minutos.',
    de: 'Wartet nach 30 Minuten noch auf eine Antwort.',
  },
  unanswered_message: {
    en: 'Sent a message that the AI won’t answer.',
    es: 'Envió un mensaje que la IA no responderá.',
    pt: 'Enviou uma mensagem que a IA não vai responder.',
    de: 'Hat eine Nachricht geschickt, die die KI nicht beantwortet.',
  },
  send_failed: {
    en: 'A message from your team wasn’t sent.',
    es: 'No se envió un mensaje de tu equipo.',
    pt: 'Uma mensagem da sua equipe não foi enviada.',
    de: 'Eine Nachricht deines Teams wurde nicht gesendet.',
  },
} satisfies Record<string, LocalizedText>;

export const VISIT_CHANGE_TEXTS: Record<VisitChange, LocalizedText> = {
  booked: {
    en: 'The AI booked a visit',
    es: 'La IA reservó una cita',
    pt: 'A IA agendou um horário',
    de: 'Die KI hat einen Termin gebucht',
  },
  moved: {
    en: 'The AI moved a visit',
    es: 'La IA cambió una cita',
    pt: 'A IA remarcou um horário',
    de: 'Die KI hat einen Termin verschoben',
  },
  confirmed: {
    en: 'The AI confirmed a visit',
    es: 'La IA confirmó una cita',
    pt: 'A IA confirmou um horário',
    de: 'Die KI hat einen Termin bestätigt',
  },
  cancelled: {
    en: 'The AI cancelled a visit',
    es: 'La IA canceló una cita',
    pt: 'A IA cancelou um horário',
    de: 'Die KI hat einen Termin abgesagt',
  },
};

export function createChannelErrorTitle(accountName: string): LocalizedText {
  return {
    en: `${accountName} isn’t working`,
    es: `${accountName} no funciona`,
    pt: `${accountName} não está funcionando`,
    de: `${accountName} funktioniert nicht`,
  };
}

export const CHANNEL_ERROR_TEXT: LocalizedText = {
  en: 'Customers on this channel aren’t getting replies. Tap to fix it.',
  es: 'Los clientes de este canal no reciben respuestas. Toca para solucionarlo.',
  pt: 'Os clientes deste canal não estão recebendo respostas. Toque para resolver.',
  de: 'Kunden auf diesem Kanal bekommen keine Antworten. Tippe, um das zu beheben.',
};

export const TEST_NOTIFICATION_TEXT: LocalizedText = {
  en: 'Notifications are working on this phone.',
  es: 'Las notificaciones funcionan en este teléfono.',
  pt: 'As notificações estão funcionando neste celular.',
  de: 'Mitteilungen funktionieren auf diesem Handy.',
};
