import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, test } from 'vitest';
import { signOut } from './accounts';
import { createClient, Unreachable } from './client';
import { listFavourites } from './favourites';
import { Refusal } from './problem';
import { listSessions } from './programme';

async function callAnswered(endpoint, status, body, timeoutMs?) {
  const server = createServer((_request, response) => status && response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createClient({ serverUrl: `http://127.0.0.1:${server.address().port}`, timeoutMs });
  return client.call(endpoint).finally(() => server.close().closeAllConnections());
}

test.each([
  ['a portal page in place of a list', listFavourites, 200, '<html>'],
  ['a portal page in place of an acknowledgement', signOut, 200, '<html>'],
  ["a proxy's 401", listFavourites, 401, '<html>'],
  ['a 5xx', listFavourites, 503, '{"error":{"code":"internal","message":""}}'],
  ['a malformed record', listFavourites, 200, '[{"sessionId":7}]'],
])('%s counts as offline', async (_name, endpoint, status, body) => {
  await expect(callAnswered(endpoint, status, body)).rejects.toBeInstanceOf(Unreachable);
});

test('silence ends at the time-out, and counts as offline', async () => {
  await expect(callAnswered(listFavourites, undefined, '', 50)).rejects.toBeInstanceOf(Unreachable);
});

test("the server's own 401 is a refusal", async () => {
  const body = '{"error":{"code":"unauthorised","message":""}}';
  await expect(callAnswered(listFavourites, 401, body)).rejects.toBeInstanceOf(Refusal);
});

test('a sparse record reads, and an unknown type or field affects only itself', async () => {
  const record = {
    id: 's12',
    type: 'demo',
    title: 'Pilot',
    start: '2025-11-05T10:00:00+01:00',
    end: '2025-11-05T10:30:00+01:00',
  };
  const body = JSON.stringify([record, { ...record, type: 'hologram', extra: 1 }]);
  expect(await callAnswered(listSessions, 200, body)).toMatchObject([
    { type: 'demo', roomId: null, description: '', speakerIds: [] },
    { type: 'session' },
  ]);
});
