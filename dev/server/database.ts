import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import pg from 'pg';

import { buildConnectionConfig } from '../../server/database/pool';

// Debian's PostgreSQL admits local users by socket, and asks for a password over TCP.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

export function getDevDatabaseUrl(): string {
  const hasSocket = !process.env.PGHOST && existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return process.env.DATABASE_URL || `postgres:///mudroom_dev${hasSocket ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : ''}`;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on the server's maintenance database. */
export async function runAdminQuery(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(buildConnectionConfig(buildDatabaseUrl('postgres')));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(getDevDatabaseUrl()).pathname.slice(1));
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runAdminQuery(`create database ${pg.escapeIdentifier(name)}`);
}

export async function createTemporaryDatabase() {
  const name = `mudroom_temp_${randomUUID().replaceAll('-', '')}`;
  await runAdminQuery(`create database ${name}`);
  return { name, url: buildDatabaseUrl(name), drop: () => runAdminQuery(`drop database ${name} with (force)`) };
}
