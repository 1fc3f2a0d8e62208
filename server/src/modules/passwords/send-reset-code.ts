import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { renderCodeMail, type CodeDocument } from '../../code-document.ts';
import { users } from '../../db/schema/auth.ts';
import { passwordResets } from '../../db/schema/password-resets.ts';
import type { Dependencies } from '../../dependencies.ts';
import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '../../i18n/languages.ts';
import { defineJob, enqueueJob } from '../../jobs/job.ts';
import { consumeRateLimit, type RateLimit } from '../auth/rate-limits.ts';
import { createMailUnavailableError } from './errors.ts';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 15;
const EMAIL_LIMIT: RateLimit = { name: 'reset-code-email', maxAttempts: 5, windowMinutes: 60 };
const ADDRESS_LIMIT: RateLimit = { name: 'reset-code-address', maxAttempts: 50, windowMinutes: 60 };

const MAIL_TEXTS: Record<InterfaceLanguage, Omit<CodeDocument, 'language' | 'code'>> = {
  en: {
    title: 'Reset your Foyer password',
    introduction: 'You asked to choose a new password.',
    codeLabel: 'Enter this code in the app:',
    footnote: `The code works for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email: your password stays the same.`,
  },
  es: {
    title: 'Restablece tu contraseña de Foyer',
    introduction: 'Pediste elegir una contraseña nueva.',
    codeLabel: 'Escribe este código en la app:',
    footnote: `El código sirve durante ${CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, ignora este correo: tu contraseña no cambia.`,
  },
  pt: {
    title: 'Redefina sua senha do Foyer',
    introduction: 'Você pediu para escolher uma nova senha.',
    codeLabel: 'Digite este código no app:',
    footnote: `O código vale por ${CODE_LIFETIME_MINUTES} minutos. Se você não o pediu, ignore este e-mail: sua senha continua a mesma.`,
  },
  de: {
    title: 'Setze dein Foyer-Passwort zurück',
    introduction: 'Du möchtest ein neues Passwort wählen.',
    codeLabel: 'Gib diesen Code in der App ein:',
    footnote: `Der Code gilt ${CODE_LIFETIME_MINUTES} Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail: Dein Passwort bleibt, wie es ist.`,
  },
};

const payloadSchema = z.object({ email: z.string(), language: z.enum(INTERFACE_LANGUAGES) });

export const sendResetCodeJob = defineJob({
  name: 'send-reset-code',
  payloadSchema,
  maxAttempts: 4,
  async run({ cipher, clock, database, mailer }, { email, language }) {
    const [user] = await database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (!user || !mailer) return;

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const values = {
      codeCiphertext: cipher.encrypt(code),
      attemptCount: 0,
      expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
    };
    await database
      .insert(passwordResets)
      .values({ userId: user.id, ...values })
      .onConflictDoUpdate({ target: passwordResets.userId, set: values });
    await mailer.sendMail({
      to: email,
      ...renderCodeMail({ ...MAIL_TEXTS[language], language, code }),
    });
  },
});

/** The job looks the user up, so neither the response nor its timing reveals whether one exists. */
export async function requestResetCode(
  dependencies: Pick<Dependencies, 'database' | 'mailer' | 'pool'>,
  payload: z.infer<typeof payloadSchema>,
  clientAddress: string,
): Promise<void> {
  if (!dependencies.mailer) throw createMailUnavailableError();
  await consumeRateLimit(dependencies, ADDRESS_LIMIT, clientAddress);
  await consumeRateLimit(dependencies, EMAIL_LIMIT, payload.email);
  await enqueueJob(dependencies.database, sendResetCodeJob, payload);
}
