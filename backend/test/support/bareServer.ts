// The peer of the sync benchmark: a bare Fastify route that does one write transaction.
import Fastify from 'fastify';
import pg from 'pg';

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL });
await pool.query('create table bare_writes (id bigserial primary key, body jsonb not null)');

const server = Fastify();
server.post('/sync', async (request) => {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await client.query('insert into bare_writes (body) values ($1)', [request.body]);
    await client.query('commit');
  } finally {
    client.release();
  }
  return { since: null };
});

const url = await server.listen({ host: '127.0.0.1', port: 0 });
console.log(JSON.stringify({ msg: `Server listening at ${url}` }));
