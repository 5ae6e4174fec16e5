// Imports each published frab XML programme in a folder through the command line, and compares with its expected.json.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = process.argv[2];
const scratch = mkdtempSync(join(tmpdir(), 'real-files-'));
for (const { file, time_zone, expected } of JSON.parse(readFileSync(join(folder, 'expected.json'))).files) {
  if (!file.endsWith('.xml')) {
    console.log(`${file}: not checked, since the command line does not read this format yet`);
    continue;
  }
  const data = join(scratch, file.replace(/-v\d/, ''));
  const command = [
    'bin/conference-schedule.js',
    'import',
    join(folder, file),
    '--data',
    data,
    '--timezone',
    time_zone,
    '--publish',
    '--json',
  ];
  const { sessions, changes } = JSON.parse(execFileSync(process.execPath, command, { maxBuffer: 1e8 }));
  assert.equal(sessions.length, expected.sessions);
  assert.equal(new Set(sessions.map(({ room }) => room)).size, expected.rooms);
  for (const { id, title, room, start_utc, end_utc } of expected.probes) {
    const found = sessions.find(({ sourceId }) => sourceId === id);
    assert.deepEqual(
      [found.title, found.room, Date.parse(found.start), Date.parse(found.end)],
      [title, room, Date.parse(start_utc), Date.parse(end_utc)],
    );
  }
  for (const [kind, count] of Object.entries(expected.changes_from_previous ?? {}))
    assert.equal(changes[kind].length, count, kind);
  console.log(`${file}: as expected`);
}
rmSync(scratch, { recursive: true });
