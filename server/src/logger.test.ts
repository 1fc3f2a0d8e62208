import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from './logger.ts';

it('omits the parameters of a failed query', () => {
  const lines: string[] = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });

  logger.error(
    { err: new DrizzleQueryError('select $1', ['confidential'], new Error('timeout')) },
    'request failed',
  );

  expect(lines).toEqual([expect.not.stringContaining('confidential')]);
});

it('omits the input that a syntax error quotes', () => {
  const lines: string[] = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });

  logger.error({ err: new SyntaxError('"confidential" is not valid JSON') }, 'request failed');

  expect(lines).toEqual([expect.not.stringContaining('confidential')]);
});
