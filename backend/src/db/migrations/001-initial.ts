import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id text primary key,
      email text not null unique,
      last_changed_at timestamptz not null,
      record_count integer not null
    );

    create table sessions (
      token_hash bytea primary key,
      user_id text not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea,
      expires_at timestamptz,
      attempt_count integer not null default 0,
      resend_at timestamptz not null,
      window_ends_at timestamptz not null,
      send_count integer not null,
      failure_count integer not null
    );

    create table caller_quotas (
      caller_hash bytea not null,
      window_ends_at timestamptz not null,
      send_count integer not null,
      primary key (caller_hash, window_ends_at)
    );

    create table records (
      user_id text not null references users on delete cascade,
      id text not null,
      kind text not null check (kind in ('setlist', 'song')),
      record jsonb not null,
      changed_at timestamptz not null,
      deleted_at timestamptz,
      is_erased boolean not null,
      primary key (user_id, id, kind)
    );
    create index on records (user_id, changed_at);
    create index on records (deleted_at) where deleted_at is not null and not is_erased;
  `.execute(database);
}
