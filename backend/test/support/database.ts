import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

function getServerUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
  return `postgresql:///postgres?${new URLSearchParams({ host, user: userInfo().username })}`;
}

async function runQuery(connectionString, text, values) {
  const client = new pg.Client({ connectionString });
  await client.connect().catch((cause) => {
    const advice = 'Start it, or set DATABASE_URL to a role that can create databases.';
    throw new Error(`PostgreSQL is not reachable (${cause.message}). ${advice}`, { cause });
  });
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL, by default the local one. */
export async function createTestDatabase() {
  const serverUrl = getServerUrl();
  const name = `steady_set_test_${randomBytes(6).toString('hex')}`;
  await runQuery(serverUrl, `create database ${name} encoding 'UTF8' template template0`);

  // `new URL` rejects a user name without a host, which is a valid form for a socket connection.
  const url = serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const query = (text, values) => runQuery(url, text, values);
  return {
    url,
    query,
    // Only a superuser can force autovacuum to disconnect. A plain drop waits for it to stop.
    drop: () =>
      runQuery(serverUrl, `drop database ${name} with (force)`).catch(() =>
        runQuery(serverUrl, `drop database if exists ${name}`),
      ),

    /** Returns the rows of every application table as text, by table name. */
    async dumpTables() {
      const tables = await query(
        `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
      );
      const rowsByTable = {};
      for (const { tablename } of tables) {
        const rows = await query(`select ${tablename}::text as text from ${tablename}`);
        rowsByTable[tablename] = rows.map(({ text }) => text);
      }
      return rowsByTable;
    },
  };
}
