import type { Business, BusinessType, WeeklyHours } from '../../db/schema/businesses.ts';
import type { InterfaceLanguage, LocalizedText } from '../../i18n/languages.ts';
import type { ServiceSuggestion } from './schemas.ts';

function repeatHours(weekdays: number[], startTime: string, endTime: string): WeeklyHours {
  return weekdays.map((weekday) => ({ weekday, startTime, endTime }));
}

export const DEFAULT_WORKING_HOURS: Record<BusinessType, WeeklyHours> = {
  salon: repeatHours([2, 3, 4, 5, 6], '09:00', '18:00'),
  clinic: repeatHours([1, 2, 3, 4, 5], '08:00', '17:00'),
  fitness: repeatHours([1, 2, 3, 4, 5, 6], '07:00', '21:00'),
  other: repeatHours([1, 2, 3, 4, 5], '09:00', '17:00'),
};

/** The hours with which a new specialist starts. */
export function getDefaultWorkingHours({ openingHours, type }: Business): WeeklyHours {
  return openingHours?.length ? openingHours : DEFAULT_WORKING_HOURS[type];
}

const SUGGESTED_SERVICES: Record<BusinessType, { name: LocalizedText; durationMinutes: number }[]> =
  {
    salon: [
      {
        name: { en: 'Haircut', es: 'Corte de pelo', pt: 'Corte de cabelo', de: 'Haarschnitt' },
        durationMinutes: 45,
      },
      { name: { en: 'Blow-dry', es: 'Peinado', pt: 'Escova', de: 'Föhnen' }, durationMinutes: 30 },
      { name: { en: 'Colour', es: 'Tinte', pt: 'Coloração', de: 'Färben' }, durationMinutes: 90 },
      {
        name: { en: 'Highlights', es: 'Mechas', pt: 'Luzes', de: 'Strähnen' },
        durationMinutes: 120,
      },
      {
        name: { en: 'Manicure', es: 'Manicura', pt: 'Manicure', de: 'Maniküre' },
        durationMinutes: 45,
      },
    ],
    clinic: [
      {
        name: {
          en: 'First consultation',
          es: 'Primera consulta',
          pt: 'Primeira consulta',
          de: 'Erstgespräch',
        },
        durationMinutes: 45,
      },
      {
        name: {
          en: 'Follow-up visit',
          es: 'Consulta de seguimiento',
          pt: 'Retorno',
          de: 'Folgetermin',
        },
        durationMinutes: 30,
      },
      {
        name: { en: 'Check-up', es: 'Revisión', pt: 'Check-up', de: 'Kontrolle' },
        durationMinutes: 30,
      },
      {
        name: { en: 'Treatment', es: 'Tratamiento', pt: 'Tratamento', de: 'Behandlung' },
        durationMinutes: 60,
      },
    ],
    fitness: [
      {
        name: {
          en: 'Personal training',
          es: 'Entrenamiento personal',
          pt: 'Treino personalizado',
          de: 'Personal Training',
        },
        durationMinutes: 60,
      },
      {
        name: {
          en: 'Trial session',
          es: 'Sesión de prueba',
          pt: 'Aula experimental',
          de: 'Probetraining',
        },
        durationMinutes: 45,
      },
      {
        name: {
          en: 'Fitness assessment',
          es: 'Valoración física',
          pt: 'Avaliação física',
          de: 'Fitness-Check',
        },
        durationMinutes: 30,
      },
      {
        name: {
          en: 'Sports massage',
          es: 'Masaje deportivo',
          pt: 'Massagem esportiva',
          de: 'Sportmassage',
        },
        durationMinutes: 60,
      },
    ],
    other: [
      {
        name: { en: 'Consultation', es: 'Consulta', pt: 'Consulta', de: 'Beratung' },
        durationMinutes: 30,
      },
      {
        name: { en: 'Appointment', es: 'Cita', pt: 'Atendimento', de: 'Termin' },
        durationMinutes: 60,
      },
    ],
  };

export function listServiceSuggestions(
  type: BusinessType,
  language: InterfaceLanguage,
): ServiceSuggestion[] {
  return SUGGESTED_SERVICES[type].map(({ name, durationMinutes }) => ({
    name: name[language],
    durationMinutes,
  }));
}
