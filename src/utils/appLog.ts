const MAX_ENTRY_COUNT = 200;
const MAX_ENTRY_LENGTH = 200;

let entries: string[] = [];

/**
 * Appends to the in-memory log that issue reports attach.
 * `message` must not contain a token, a search term or any text of a chat message.
 */
export function writeAppLog(level: 'info' | 'warn' | 'error', message: string): void {
  const entry = `${new Date().toISOString()} ${level} ${message}`.slice(0, MAX_ENTRY_LENGTH);
  entries = [...entries, entry].slice(-MAX_ENTRY_COUNT);
}

/** Returns the most recent entries, oldest first, one per line. */
export function readAppLog(): string {
  return entries.join('\n');
}

export function clearAppLog(): void {
  entries = [];
}
