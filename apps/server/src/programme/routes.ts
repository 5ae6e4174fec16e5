import { Refusal } from '@conference/api/problem';
import * as api from '@conference/api/programme';
import { differenceBetween, type Outline, type Texts } from '@conference/domain/programme/release';
import type { Database } from '../database/tables';
import type { Prepared } from '../http/prepared';
import { type Route, route } from '../http/route';
import { findRelease, outlineOf, type Release, ReleaseCache, textsOf } from './releases';

function ofActiveEdition<Value>(reply: Value | undefined): Value {
  if (!reply) throw new Refusal(api.noActiveEdition);
  return reply;
}

export function programmeRoutes(db: Database): Route[] {
  const cache = new ReleaseCache(db);

  async function update<Part extends Outline | Texts>(
    name: string,
    partOf: (release: Release) => Part,
    since: string | undefined,
  ): Promise<Prepared<Part & { base: string | null; removed: string[] }>> {
    const known = since
      ? await db.selectFrom('releases').select('id').where('id', '=', since).executeTakeFirst()
      : undefined;
    const reply = await cache.reply(`${name}/${known?.id}`, async (release) => {
      const base = known && (await findRelease(db, known.id));
      return differenceBetween(
        base?.edition.id === release.edition.id ? partOf(base) : undefined,
        partOf(release),
      );
    });
    return ofActiveEdition(reply);
  }

  return [
    route(api.getActiveEdition, async () =>
      ofActiveEdition(await cache.reply('edition', ({ edition }) => edition)),
    ),
    route(api.listSessions, async () => (await cache.reply('sessions', ({ sessions }) => sessions)) ?? []),
    route(api.listRooms, async () => (await cache.reply('rooms', ({ rooms }) => rooms)) ?? []),
    route(api.listSpeakers, async () => (await cache.reply('speakers', ({ speakers }) => speakers)) ?? []),
    route(api.getOutline, ({ query }) => update('outline', outlineOf, query.since)),
    route(api.getTexts, ({ query }) => update('texts', textsOf, query.since)),
  ];
}
