import { deleteMe, getMe, noProfile, putMe } from '@conference/api/accounts';
import { Refusal } from '@conference/api/problem';
import { Profile } from '@conference/domain/accounts/profile';
import * as v from 'valibot';
import type { Database } from '../database/tables';
import { type Route, route } from '../http/route';

async function findProfile(db: Database, userId: string): Promise<Profile | undefined> {
  const user = await db
    .selectFrom('users')
    .select('profile_json')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.profile_json ? (JSON.parse(user.profile_json) as Profile) : undefined;
}

export function profileRoutes(db: Database): Route[] {
  return [
    route(getMe, async ({ userId }) => {
      const profile = await findProfile(db, userId);
      if (!profile) throw new Refusal(noProfile);
      return profile;
    }),
    route(putMe, async ({ userId, body }) => {
      const profile = v.parse(Profile, { ...(await findProfile(db, userId)), ...body, userId });
      await db
        .updateTable('users')
        .set({ profile_json: JSON.stringify(profile) })
        .where('id', '=', userId)
        .execute();
      return profile;
    }),
    route(
      deleteMe,
      async ({ userId }) => void (await db.deleteFrom('users').where('id', '=', userId).execute()),
    ),
  ];
}
