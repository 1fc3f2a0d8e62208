import type { Visit, VisitStatus } from '../../db/schema/booking.ts';
import type { Business } from '../../db/schema/businesses.ts';
import type { CrmVisitLog } from '../../db/schema/crm.ts';
import { INTERFACE_LANGUAGES, type LocalizedText } from '../../i18n/languages.ts';

type VisitEvent = VisitStatus | 'moved';

const EVENT_TEXTS: Record<VisitEvent, LocalizedText> = {
  booked: {
    en: 'Visit booked',
    es: 'Cita reservada',
    pt: 'Visita agendada',
    de: 'Termin gebucht',
  },
  moved: {
    en: 'Visit moved',
    es: 'Cita cambiada',
    pt: 'Visita remarcada',
    de: 'Termin verschoben',
  },
  confirmed: {
    en: 'Visit confirmed',
    es: 'Cita confirmada',
    pt: 'Visita confirmada',
    de: 'Termin bestätigt',
  },
  completed: {
    en: 'Visit completed',
    es: 'Cita completada',
    pt: 'Visita concluída',
    de: 'Termin abgeschlossen',
  },
  cancelled: {
    en: 'Visit cancelled',
    es: 'Cita cancelada',
    pt: 'Visita cancelada',
    de: 'Termin abgesagt',
  },
  no_show: { en: 'No-show', es: 'No se presentó', pt: 'Não compareceu', de: 'Nicht erschienen' },
};

/** Returns what happened to the visit since `log`, or null if the CRM is up to date. */
export function getUnloggedEvent(visit: Visit, log: CrmVisitLog | null): VisitEvent | null {
  if (visit.status === 'pending') return null;
  if (log === null) return visit.status;
  const isMoved = log.startsAt.getTime() !== visit.startsAt.getTime();
  if (isMoved && (visit.status === 'booked' || visit.status === 'confirmed')) return 'moved';
  return log.status === visit.status ? null : visit.status;
}

export function formatVisitNote(event: VisitEvent, visit: Visit, business: Business): string {
  const language = INTERFACE_LANGUAGES.find((code) => code === business.defaultLanguage) ?? 'en';
  const time = visit.startsAt.toLocaleString(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: business.timezone,
  });
  return `${EVENT_TEXTS[event][language]}: ${visit.serviceName} · ${visit.specialistName} · ${time}`;
}
