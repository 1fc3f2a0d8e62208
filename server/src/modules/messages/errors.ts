import { ApiError, createFieldError } from '../../http/api-error.ts';

export function createEmptyMessageError(): ApiError {
  return createFieldError(400, 'empty_message', 'body', {
    en: 'Write a message or attach a file.',
    es: 'Escribe un mensaje o adjunta un archivo.',
    pt: 'Escreva uma mensagem ou anexe um arquivo.',
    de: 'Schreibe eine Nachricht oder hänge eine Datei an.',
  });
}

export function createChannelFileTypeError(): ApiError {
  return new ApiError(415, 'file_type_not_accepted_by_channel', {
    en: 'This messenger doesn’t accept that type of file.',
    es: 'Este servicio de mensajería no acepta ese tipo de archivo.',
    pt: 'Este mensageiro não aceita esse tipo de arquivo.',
    de: 'Dieser Messenger nimmt den Dateityp nicht an.',
  });
}

export function createTemplateUnavailableError(): ApiError {
  return new ApiError(409, 'template_unavailable', {
    en: 'This template isn’t approved. Choose another one.',
    es: 'Esta plantilla no está aprobada. Elige otra.',
    pt: 'Este modelo não está aprovado. Escolha outro.',
    de: 'Diese Vorlage ist nicht freigegeben. Wähle eine andere.',
  });
}

export function createTemplateParametersError(): ApiError {
  return createFieldError(400, 'template_parameters_mismatch', 'parameters', {
    en: 'Fill in every blank of the template.',
    es: 'Completa todos los campos de la plantilla.',
    pt: 'Preencha todos os campos do modelo.',
    de: 'Fülle alle Lücken der Vorlage aus.',
  });
}

export function createDeleteUnsupportedError(): ApiError {
  return new ApiError(409, 'delete_unsupported', {
    en: 'Sent messages can’t be deleted on this channel.',
    es: 'En este canal no se pueden eliminar los mensajes enviados.',
    pt: 'Neste canal não é possível excluir mensagens enviadas.',
    de: 'In diesem Kanal lassen sich gesendete Nachrichten nicht löschen.',
  });
}

export function createNotDeletableError(): ApiError {
  return new ApiError(409, 'message_not_deletable', {
    en: 'You can only delete messages that your team or the AI has sent.',
    es: 'Solo puedes eliminar mensajes enviados por tu equipo o la IA.',
    pt: 'Você só pode excluir mensagens enviadas pela sua equipe ou pela IA.',
    de: 'Du kannst nur Nachrichten löschen, die dein Team oder die KI gesendet hat.',
  });
}

export function createDeleteWindowEndedError(hours: number): ApiError {
  return new ApiError(409, 'delete_window_ended', {
    en: `Messages can only be deleted within ${hours} hours.`,
    es: `Los mensajes solo se pueden eliminar durante ${hours} horas.`,
    pt: `As mensagens só podem ser excluídas em até ${hours} horas.`,
    de: `Nachrichten lassen sich nur innerhalb von ${hours} Stunden löschen.`,
  });
}

export function createNotDiscardableError(): ApiError {
  return new ApiError(409, 'message_not_discardable', {
    en: 'This message may have reached the customer, so it stays in the chat.',
    es: 'Puede que este mensaje haya llegado al cliente, así que se queda en el chat.',
    pt: 'Esta mensagem pode ter chegado ao cliente, por isso fica na conversa.',
    de: 'Diese Nachricht ist vielleicht angekommen und bleibt deshalb im Chat.',
  });
}

export function createDeleteFailedError(): ApiError {
  return new ApiError(502, 'delete_failed', {
    en: 'The message couldn’t be deleted. The customer may still see it.',
    es: 'No se pudo eliminar el mensaje. Puede que el cliente aún lo vea.',
    pt: 'Não foi possível excluir a mensagem. O cliente ainda pode vê-la.',
    de: 'Die Nachricht konnte nicht gelöscht werden und ist vielleicht noch sichtbar.',
  });
}
