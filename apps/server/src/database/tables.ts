import type { Kysely } from 'kysely';

/** Times are milliseconds since the epoch, flags are 0 or 1, and `json` columns hold the domain's records. */
export interface Tables {
  facts: { name: string; value: string };
  users: { id: string; email: string; profile_json: string | null };
  sign_ins: { id: string; user_id: string; token_hash: string; last_used_at: number };
  sign_in_codes: { code_hash: string; email_hash: string; expires_at: number };
  attempts: { subject: string; used: number; resets_at: number };
  mail_outbox: { id: string; sealed: string; due_at: number; expires_at: number; failures: number };
  editions: { id: string; edition_json: string; draft_json: string; release_id: string | null };
  releases: { id: string; edition_id: string; number: number; content_json: string; published_at: number };
  published_sessions: { id: string; kept_json: string };
  favourites: { user_id: string; session_id: string; starred: number; tapped_at: number };
}

export type Database = Kysely<Tables>;
