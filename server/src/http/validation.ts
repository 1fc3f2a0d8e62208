import type { z } from 'zod';
import type { LocalizedText } from '../i18n/languages.ts';
import { ApiError } from './api-error.ts';

const REQUIRED_TEXT: LocalizedText = {
  en: 'Please fill this in.',
  es: 'Completa este campo.',
  pt: 'Preencha este campo.',
  de: 'Bitte fülle dieses Feld aus.',
};

const INVALID_EMAIL_TEXT: LocalizedText = {
  en: 'Enter an email address like name@example.com.',
  es: 'Escribe un correo como nombre@ejemplo.com.',
  pt: 'Digite um e-mail como nome@exemplo.com.',
  de: 'Gib eine E-Mail-Adresse wie name@beispiel.de ein.',
};

const INVALID_VALUE_TEXT: LocalizedText = {
  en: 'This doesn’t look right. Please check it.',
  es: 'Esto no parece correcto. Revísalo.',
  pt: 'Isso não parece certo. Confira.',
  de: 'Das sieht nicht richtig aus. Bitte prüfe es.',
};

function describeMinimum({ origin, minimum }: z.core.$ZodIssueTooSmall): LocalizedText {
  if (origin !== 'string') {
    return {
      en: `The minimum is ${minimum}.`,
      es: `El mínimo es ${minimum}.`,
      pt: `O mínimo é ${minimum}.`,
      de: `Das Minimum ist ${minimum}.`,
    };
  }
  if (minimum === 1) return REQUIRED_TEXT;
  return {
    en: `Use at least ${minimum} characters.`,
    es: `Usa al menos ${minimum} caracteres.`,
    pt: `Use pelo menos ${minimum} caracteres.`,
    de: `Verwende mindestens ${minimum} Zeichen.`,
  };
}

function describeMaximum({ origin, maximum }: z.core.$ZodIssueTooBig): LocalizedText {
  if (origin !== 'string') {
    return {
      en: `The maximum is ${maximum}.`,
      es: `El máximo es ${maximum}.`,
      pt: `O máximo é ${maximum}.`,
      de: `Das Maximum ist ${maximum}.`,
    };
  }
  return {
    en: `Use at most ${maximum} characters.`,
    es: `Usa como máximo ${maximum} caracteres.`,
    pt: `Use no máximo ${maximum} caracteres.`,
    de: `Verwende höchstens ${maximum} Zeichen.`,
  };
}

/** A refinement supplies its own text: `.refine(check, { params: { text } })`. */
function describeRefinement({ text }: { text?: LocalizedText } = {}): LocalizedText {
  return text ?? INVALID_VALUE_TEXT;
}

function describeIssue(issue: z.core.$ZodIssue): LocalizedText {
  switch (issue.code) {
    case 'too_small':
      return describeMinimum(issue);
    case 'too_big':
      return describeMaximum(issue);
    case 'invalid_format':
      return issue.format === 'email' ? INVALID_EMAIL_TEXT : INVALID_VALUE_TEXT;
    case 'invalid_type':
      return issue.input === undefined ? REQUIRED_TEXT : INVALID_VALUE_TEXT;
    case 'custom':
      return describeRefinement(issue.params);
    default:
      return INVALID_VALUE_TEXT;
  }
}

/** Parses request input, or throws a 400 with the first problem of each field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fieldErrors = new Map<string, LocalizedText>();
  for (const issue of result.error.issues) {
    const field = issue.path.join('.');
    if (!fieldErrors.has(field)) fieldErrors.set(field, describeIssue(issue));
  }
  const [firstText = INVALID_VALUE_TEXT] = fieldErrors.values();
  throw new ApiError(400, 'invalid_input', firstText, Object.fromEntries(fieldErrors));
}
