import { ApiError } from '../../http/api-error.ts';

export function createBuiltInCalendarRequiredError(): ApiError {
  return new ApiError(409, 'built_in_calendar_required', {
    en: 'This needs Foyer’s own calendar. If you use Easy!Appointments, make the change there.',
    es: 'Esto requiere el calendario de Foyer. Si usas Easy!Appointments, haz el cambio allí.',
    pt: 'Isso exige a agenda do Foyer. Se você usa o Easy!Appointments, faça a alteração lá.',
    de: 'Dafür brauchst du den Foyer-Kalender. Wenn du Easy!Appointments nutzt, ändere es dort.',
  });
}

export function createCatalogLimitError(maximum: number): ApiError {
  return new ApiError(409, 'catalog_limit', {
    en: `You can have up to ${maximum}. Delete one to add another.`,
    es: `Puedes tener hasta ${maximum}. Elimina uno para añadir otro.`,
    pt: `Você pode ter até ${maximum}. Exclua um para adicionar outro.`,
    de: `Es sind höchstens ${maximum} möglich. Lösche einen Eintrag, um einen neuen anzulegen.`,
  });
}
