import { afterEach, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { importProgramme } from './import';

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.stop());

const event = (id, start, title = 'Talk') =>
  `<event id="${id}"><start>${start}</start><duration>00:45</duration><title>${title}</title></event>`;
const schedule = (...events) =>
  `<schedule><conference><title>T</title></conference>\n<day date="2027-03-28"><room name="007">${events.join('')}</room></day></schedule>`;
const load = (xml, options) =>
  importProgramme(server.db, Buffer.from(xml), { timezone: 'Europe/Madrid', publish: true, ...options }, 0);
const published = async () => (await fetch(`${server.url}/api/sessions`)).json();

test('a draft shows only once it is published', async () => {
  const xml = schedule(event(1, '9:00', ' Innovaci&#243;n &amp; datos '));
  expect((await load(xml, { publish: false })).sessions).toMatchObject([
    { room: '007', title: 'Innovación & datos' },
  ]);
  expect(await published()).toEqual([]);
  await load(xml);
  expect(await published()).toMatchObject([
    { start: '2027-03-28T09:00:00+02:00', end: '2027-03-28T09:45:00+02:00' },
  ]);
});

test('sittings that repeat an id stay apart, and keep their ids when one moves', async () => {
  const [morning, noon] = (await load(schedule(event(1, '09:00'), event(1, '12:00')))).sessions;
  const again = await load(schedule(event(1, '12:00'), event(1, '16:00')));
  expect(morning.id).not.toBe(noon.id);
  expect(again.sessions.map(({ id }) => id)).toEqual([noon.id, morning.id]);
  expect(again.changes).toEqual({ added: [], changed: [morning.id], removed: [] });
});

test.each([
  [schedule(event(1, '09:00')).replace('</room>', ''), /Line 2/],
  [schedule(event(7, 'soon')), /Event 7.*soon/],
  [schedule(event(7, '02:30')), /Event 7.*clock change/],
  [`<!DOCTYPE s [<!ENTITY a "b">]>${schedule()}`, /entities/],
  [schedule(event(9, '09:00')), /--force/],
])('a broken file names the cause and changes nothing (%#)', async (xml, message) => {
  await load(schedule(event(1, '09:00')));
  const before = await published();
  await expect(load(xml)).rejects.toThrow(message);
  expect(await published()).toEqual(before);
});
