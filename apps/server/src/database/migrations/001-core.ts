import { type Kysely, sql } from 'kysely';

const ofUser = 'user_id text not null references users (id) on delete cascade';

const statements = [
  'create table facts (name text primary key, value text not null)',
  'create table users (id text primary key, email text not null unique, profile_json text)',
  `create table sign_ins (id text primary key, ${ofUser}, token_hash text not null unique, last_used_at bigint not null)`,
  'create index sign_ins_by_user on sign_ins (user_id)',
  'create table sign_in_codes (code_hash text primary key, email_hash text not null, expires_at bigint not null)',
  'create index sign_in_codes_by_email on sign_in_codes (email_hash)',
  'create table attempts (subject text primary key, used integer not null, resets_at bigint not null)',
  `create table mail_outbox (id text primary key, sealed text not null, due_at bigint not null,
    expires_at bigint not null, failures integer not null)`,
  'create table editions (id text primary key, release_id text, edition_json text not null, draft_json text not null)',
  `create table releases (id text primary key, edition_id text not null references editions (id), number integer not null,
    published_at bigint not null, content_json text not null, unique (edition_id, number))`,
  'create table published_sessions (id text primary key, kept_json text not null)',
  `create table favourites (${ofUser}, session_id text not null references published_sessions (id),
    starred integer not null, tapped_at bigint not null, primary key (user_id, session_id))`,
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}
