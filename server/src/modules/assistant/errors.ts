import { ApiError } from '../../http/api-error.ts';

export function createFaqLengthLimitError(maxLength: number): ApiError {
  return new ApiError(422, 'faq_length_limit', {
    en: `Your FAQs can hold ${maxLength.toLocaleString('en')} characters in total. Shorten or delete one to make room.`,
    es: `Tus preguntas frecuentes admiten ${maxLength.toLocaleString('es')} caracteres en total. Acorta o elimina alguna para hacer sitio.`,
    pt: `Suas perguntas frequentes podem ter ${maxLength.toLocaleString('pt')} caracteres no total. Encurte ou exclua uma para abrir espaço.`,
    de: `Deine FAQs dürfen insgesamt ${maxLength.toLocaleString('de')} Zeichen haben. Kürze oder lösche eine, um Platz zu schaffen.`,
  });
}

export function createFaqCountLimitError(maxCount: number): ApiError {
  return new ApiError(422, 'faq_count_limit', {
    en: `You can have up to ${maxCount} FAQs. Delete one to make room.`,
    es: `Puedes tener hasta ${maxCount} preguntas frecuentes. Elimina alguna para hacer sitio.`,
    pt: `Você pode ter até ${maxCount} perguntas frequentes. Exclua uma para abrir espaço.`,
    de: `Du kannst bis zu ${maxCount} FAQs anlegen. Lösche eine, um Platz zu schaffen.`,
  });
}

export function createDraftUnavailableError(): ApiError {
  return new ApiError(422, 'draft_unavailable', {
    en: 'The assistant couldn’t write a draft. Try again, or write the reply yourself.',
    es: 'El asistente no pudo escribir un borrador. Inténtalo de nuevo o escribe tú la respuesta.',
    pt: 'O assistente não conseguiu escrever um rascunho. Tente de novo ou escreva você a resposta.',
    de: 'Der Assistent konnte keinen Entwurf schreiben. Versuche es erneut oder antworte selbst.',
  });
}
