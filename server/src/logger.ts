import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** JSON.parse and PostgreSQL's data exceptions (class 22) quote the input in their message. */
function quotesInput(error: Error): boolean {
  return (
    error instanceof SyntaxError ||
    (error instanceof pg.DatabaseError && error.code?.startsWith('22') === true)
  );
}

/** Lists the fields to log, because others (query parameters, row details) can hold user data. */
function serializeError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof Error) {
    const stack = quotesInput(error)
      ? error.stack?.replace(error.message, '(omitted)')
      : error.stack;
    return { type: error.name, stack, cause: serializeError(error.cause) };
  }
  return undefined;
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
