import type { Visit } from '../../db/schema/booking.ts';
import type { Business } from '../../db/schema/businesses.ts';
import type { FollowUpTrigger } from '../../db/schema/follow-ups.ts';
import type { ReplyLanguage } from '../../i18n/languages.ts';
import { formatInstant } from '../../zoned-time.ts';

export const VARIABLES = ['customer', 'date', 'time', 'service', 'specialist', 'business'] as const;

export type Variable = (typeof VARIABLES)[number];
export type VariableValues = Record<Variable, string>;

export const VARIABLES_BY_TRIGGER: Record<FollowUpTrigger, Variable[]> = {
  no_reply: ['customer', 'business'],
  reminder: [...VARIABLES],
  post_visit: [...VARIABLES],
};

export interface TemplateSubject {
  business: Pick<Business, 'name' | 'timezone'>;
  customerName: string;
  visit: Pick<Visit, 'serviceName' | 'specialistName' | 'startsAt'> | null;
}

// Fits a greeting in every language. A WhatsApp template parameter cannot be empty.
const UNKNOWN_NAME_TEXT = '👋';

const PLACEHOLDER_PATTERN = /\{+([^{}]*)\}+/g;

const DATE_FORMAT = { weekday: 'long', month: 'long', day: 'numeric' } as const;
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

export function isVariable(name: string): name is Variable {
  return VARIABLES.some((variable) => variable === name);
}

export function replacePlaceholders(
  template: string,
  getReplacement: (name: string) => string,
): string {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) =>
    getReplacement(name),
  );
}

export function listPlaceholderNames(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER_PATTERN)].map(([, name = '']) => name);
}

/** Rewrites `{ Customer }` and `{{customer}}` as `{customer}`. */
export function normalizePlaceholders(template: string): string {
  return replacePlaceholders(template, (name) => `{${name.trim().toLowerCase()}}`);
}

export function renderTemplate(template: string, values: VariableValues): string {
  return replacePlaceholders(template, (name) => (isVariable(name) ? values[name] : ''));
}

/** Returns the first name, or the whole name if it starts with an abbreviation such as "Dr.". */
function getGreetingName(name: string): string {
  // A customer whose name is unknown is stored under a phone number or an id.
  if (/\d/.test(name)) return UNKNOWN_NAME_TEXT;
  return /^[\p{L}\p{M}'’-]+(?=\s)/u.exec(name)?.[0] ?? name;
}

export function getVariableValues(
  { business, customerName, visit }: TemplateSubject,
  language: ReplyLanguage,
): VariableValues {
  const timeZone = business.timezone;
  return {
    customer: getGreetingName(customerName),
    business: business.name,
    service: visit?.serviceName ?? '',
    specialist: visit?.specialistName ?? '',
    date: visit ? formatInstant(visit.startsAt, language, { ...DATE_FORMAT, timeZone }) : '',
    time: visit ? formatInstant(visit.startsAt, language, { ...TIME_FORMAT, timeZone }) : '',
  };
}
