import {
  type Outline,
  OutlineUpdate,
  type ReleaseName,
  type Texts,
  TextsUpdate,
} from '@conference/domain/programme/release';
import * as v from 'valibot';
import type { Database } from '../database/tables';
import { Prepared } from '../http/prepared';
import type { Draft } from './drafts';

export interface Release extends Draft {
  release: ReleaseName;
}

export async function findRelease(db: Database, id: string): Promise<Release | undefined> {
  const row = await db.selectFrom('releases').selectAll().where('id', '=', id).executeTakeFirst();
  return row && { ...(JSON.parse(row.content_json) as Draft), release: { id, number: row.number } };
}

// Parsing drops the fields that the part does not hold.
export const outlineOf = (release: Release): Outline => v.parse(OutlineUpdate, release);
export const textsOf = (release: Release): Texts => v.parse(TextsUpdate, release);

/** Replies made from the current release. Each call asks which that is, so a command's release shows at once. */
export class ReleaseCache {
  private readonly db: Database;
  private current?: {
    id: string;
    release: Promise<Release | undefined>;
    replies: Map<string, Promise<Prepared<unknown>>>;
  };

  constructor(db: Database) {
    this.db = db;
  }

  /** Undefined while no edition is active. `name` must come from a bounded set. */
  async reply<Value>(
    name: string,
    make: (release: Release) => Value | Promise<Value>,
  ): Promise<Prepared<Value> | undefined> {
    const active = await this.db
      .selectFrom('facts')
      .innerJoin('editions', 'id', 'value')
      .select('release_id')
      .where('name', '=', 'active_edition')
      .executeTakeFirst();
    const id = active?.release_id;
    if (!id) return undefined;
    if (this.current?.id !== id) this.current = { id, release: findRelease(this.db, id), replies: new Map() };
    const { release, replies } = this.current;
    const reply =
      replies.get(name) ?? release.then(async (found) => new Prepared(await make(found as Release)));
    replies.set(name, reply);
    try {
      return (await reply) as Prepared<Value>;
    } catch (error) {
      this.current = undefined;
      throw error;
    }
  }
}
