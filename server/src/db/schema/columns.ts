import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

// Millisecond precision makes a stored value equal to the Date read from it, which cursors need.
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
