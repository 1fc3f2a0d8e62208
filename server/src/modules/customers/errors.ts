import { ApiError, createFieldError } from '../../http/api-error.ts';

export function createInvalidPhoneError(): ApiError {
  return createFieldError(400, 'invalid_phone', 'phone', {
    en: 'Enter the whole number with its country code, like +1 415 555 0134.',
    es: 'Escribe el número completo con el prefijo del país, como +34 612 34 56 78.',
    pt: 'Digite o número completo com o código do país, como +55 11 91234 5678.',
    de: 'Gib die ganze Nummer mit Ländervorwahl ein, etwa +49 151 23456789.',
  });
}

export function createSelfLinkError(): ApiError {
  return new ApiError(400, 'same_customer', {
    en: 'Choose a different customer to link to.',
    es: 'Elige otro cliente para vincular.',
    pt: 'Escolha outro cliente para vincular.',
    de: 'Wähle einen anderen Kunden zum Verknüpfen.',
  });
}
