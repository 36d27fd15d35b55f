import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/**
 * Sends each parameterized query as a named statement, which Kysely's driver does not do.
 * PostgreSQL then plans it once per connection; planning a sync costs more than running it.
 */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement_${namesByText.size}`;
    namesByText.set(text, name);
    return name;
  }

  return {
    async connect() {
      const client = await pool.connect();
      let hasFailed = false;

      async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
        const name = values.length > 0 ? getStatementName(text) : undefined;
        try {
          return await client.query({ text, values, name });
        } catch (error) {
          hasFailed = true;
          throw error;
        }
      }

      // After an error the connection may be closing or still busy, so the pool discards it.
      const release = (): void => client.release(hasFailed);
      // The interface also has an overload for cursors, which this server does not use.
      return { query, release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
