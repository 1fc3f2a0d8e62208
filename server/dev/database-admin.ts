import pg from 'pg';
import { ConfigError } from '../src/config.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/foyer';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function createAccessError(databaseUrl: string, cause: unknown): ConfigError {
  const { host, username } = new URL(databaseUrl);
  // A refused connection to a host with several addresses is an AggregateError with no message.
  const reason = cause instanceof Error && cause.message ? cause.message : 'connection refused';
  return new ConfigError(
    `Cannot use PostgreSQL at ${host} as "${username}": ${reason}.\n` +
      'Start PostgreSQL, or set DATABASE_URL to a role that may create databases:\n' +
      '  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/foyer',
    { cause },
  );
}

async function runAdminQuery(
  databaseUrl: string,
  query: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
    return await client.query(query, values);
  } catch (error) {
    throw createAccessError(databaseUrl, error);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  if (await hasDatabase(databaseUrl)) return;
  await runAdminQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8' locale ${pg.escapeLiteral(await findUnicodeLocale(databaseUrl))}`,
  );
}

/** Linux has C.UTF-8, which older versions of macOS lack. */
async function findUnicodeLocale(databaseUrl: string): Promise<string> {
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    `select from pg_collation where collname in ('C.utf8', 'C.UTF-8')`,
  );
  return rowCount === 0 ? 'en_US.UTF-8' : 'C.UTF-8';
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
