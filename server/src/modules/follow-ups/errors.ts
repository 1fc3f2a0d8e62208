import { ApiError, createFieldError } from '../../http/api-error.ts';

export function createUnknownVariableError(field: string, name: string): ApiError {
  return createFieldError(400, 'unknown_variable', field, {
    en: `Foyer can’t fill in {${name}}. Remove it, or pick a detail with the buttons below.`,
    es: `Foyer no puede completar {${name}}. Quítalo o elige un dato con los botones de abajo.`,
    pt: `O Foyer não consegue preencher {${name}}. Remova ou escolha um dado nos botões abaixo.`,
    de: `Foyer kann {${name}} nicht ausfüllen. Entferne es oder wähle unten eine Angabe aus.`,
  });
}

export function createVisitVariableError(field: string, name: string): ApiError {
  return createFieldError(400, 'visit_variable', field, {
    en: `A no-reply message isn’t about a visit, so it can’t use {${name}}.`,
    es: `Un mensaje por falta de respuesta no trata de una cita, así que no puede usar {${name}}.`,
    pt: `Uma mensagem por falta de resposta não é sobre uma visita, então não pode usar {${name}}.`,
    de: `Eine Nachfrage gehört zu keinem Termin und kann {${name}} deshalb nicht verwenden.`,
  });
}

export function createRuleLimitError(maxRuleCount: number): ApiError {
  return new ApiError(409, 'rule_limit', {
    en: `You can have up to ${maxRuleCount} follow-ups. Delete one to add another.`,
    es: `Puedes tener hasta ${maxRuleCount} seguimientos. Elimina uno para añadir otro.`,
    pt: `Você pode ter até ${maxRuleCount} acompanhamentos. Exclua um para adicionar outro.`,
    de: `Du kannst bis zu ${maxRuleCount} Follow-ups haben. Lösche eines, um ein neues anzulegen.`,
  });
}

export function createDanglingVariableError(name: string): ApiError {
  return new ApiError(400, 'dangling_variable', {
    en: `WhatsApp doesn’t accept a text that starts or ends with {${name}}. Add a few words there.`,
    es: `WhatsApp no acepta un texto que empiece o termine con {${name}}. Añade unas palabras ahí.`,
    pt: `O WhatsApp não aceita um texto que comece ou termine com {${name}}. Acrescente algumas palavras ali.`,
    de: `WhatsApp nimmt keinen Text an, der mit {${name}} beginnt oder endet. Ergänze dort ein paar Wörter.`,
  });
}

export function createNoTemplateChannelError(): ApiError {
  return new ApiError(409, 'no_template_channel', {
    en: 'Connect WhatsApp first, then send this text for approval.',
    es: 'Conecta WhatsApp primero y luego envía este texto a revisión.',
    pt: 'Conecte o WhatsApp primeiro e depois envie este texto para aprovação.',
    de: 'Verbinde zuerst WhatsApp und reiche den Text dann zur Prüfung ein.',
  });
}
