import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { wrongCode } from '@conference/api/accounts';
import { type Client, createClient } from '@conference/api/client';
import { Refusal } from '@conference/api/problem';
import * as access from '../../apps/backoffice/src/data/access';
import { route, type Route } from '../../apps/server/src/organising/route';
import { type MemoryRecords, memoryRecords } from '../../apps/server/src/organising/testing/memory-records';
import { servePages, standInServer } from '../../apps/server/src/organising/testing/stand-in';

export const ORGANISER = 'marta@example.org';
export const CODE = '123456';

const NOW = '2027-11-03T08:00:00+01:00';

export interface StandIn {
  url: string;
  records: MemoryRecords;
  /** A second organiser. */
  colleague: Client;
  expireSignIn: () => void;
  close: () => Promise<void>;
}

function accessRoutes({ log }: MemoryRecords): Route[] {
  let organisers = [{ id: 'first', email: ORGANISER, createdAt: NOW }];
  let tokens: { id: string; name: string; createdAt: string }[] = [];
  return [
    route(access.requestOrganiserCode, async () => ({})),
    route(access.signOutOrganiser, async () => undefined),
    route(access.listOrganisers, async () => organisers),
    route(
      access.inviteOrganiser,
      async (_, { body }) => void organisers.push({ ...body, id: randomUUID(), createdAt: NOW }),
    ),
    route(
      access.removeOrganiser,
      async (_, { params }) => void (organisers = organisers.filter(({ id }) => id !== params.id)),
    ),
    route(access.listApiTokens, async () => tokens),
    route(access.createApiToken, async (_, { body }) => {
      tokens.push({ ...body, id: randomUUID(), createdAt: NOW });
      return { token: randomUUID() };
    }),
    route(
      access.revokeApiToken,
      async (_, { params }) => void (tokens = tokens.filter(({ id }) => id !== params.id)),
    ),
    route(access.listAuditLog, async () => ({
      items: log.map((entry, index) => ({ ...entry, id: String(index), at: NOW, actor: ORGANISER })),
      next: null,
    })),
  ];
}

/** The built back office and the real organising routes, over records in memory and a pretend sign-in. */
export async function startStandIn(): Promise<StandIn> {
  const records = memoryRecords(() => Date.parse(NOW));
  const tokens = new Set(['colleague']);
  const verify = route(access.verifyOrganiserCode, async (_, { body }) => {
    if (body.code !== CODE) throw new Refusal(wrongCode);
    tokens.add('browser');
    return { token: 'browser' };
  });
  const server = standInServer(records, tokens, [verify, ...accessRoutes(records)]);
  await servePages(server, fileURLToPath(new URL('../../dist/admin', import.meta.url)));
  server.get<{ Params: { index: number } }>('/api/media/:index', ({ params }, reply) =>
    reply.type('image/png').send(records.pictures[params.index]),
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    records,
    colleague: createClient({ serverUrl: url, token: () => 'colleague' }),
    expireSignIn: () => void tokens.delete('browser'),
    close: () => server.close(),
  };
}
