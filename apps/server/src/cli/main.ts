import { mkdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError } from 'commander';
import { openDatabase } from '../database/open';
import { type ImportOptions, importProgramme } from '../programme/import';
import { startServer } from '../server';
import { readSettings } from '../settings';

function portNumber(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(text);
}

const program = new Command('conference-schedule').description('Server and tools of the conference app');

program
  .command('serve')
  .description('serve the app at / and the API at /api')
  .option('--data <dir>', 'data folder (default: "data", or "demo-data" with --demo)')
  .option('--demo', 'run a fictional conference that takes place today')
  .option('--host <host>', 'address to listen on', '127.0.0.1')
  .option('--port <number>', 'port to listen on', portNumber, 3000)
  .action(async (options: { data?: string; demo?: boolean; host: string; port: number }) => {
    const server = await startServer({
      ...options,
      data: options.data ?? (options.demo ? 'demo-data' : 'data'),
      settings: readSettings(process.env),
      // The build puts the web app beside this program.
      webRoot: fileURLToPath(new URL('web', import.meta.url)),
    });
    console.log(`Open ${server.url}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
  });

program
  .command('import <file>')
  .description('read a frab or Pentabarf XML schedule into the draft')
  .option('--data <dir>', 'data folder', 'data')
  .option('--timezone <zone>', 'the zone of the venue, such as Europe/Madrid')
  .option('--dry-run', 'show the changes and keep none')
  .option('--publish', 'release the draft to devices')
  .option('--force', 'allow a file that removes most of the programme')
  .option('--json', 'print the sessions, changes and warnings as JSON')
  .action(async (file: string, options: ImportOptions & { data: string; json?: boolean }) => {
    const bytes = readFileSync(file);
    mkdirSync(options.data, { recursive: true, mode: 0o700 });
    const db = await openDatabase(options.data, readSettings(process.env).DATABASE_URL);
    const result = await importProgramme(db, bytes, options, Date.now()).finally(() => db.destroy());
    for (const warning of result.warnings) console.error(`Warning: ${warning}`);
    const counts = Object.entries(result.changes)
      .map(([kind, ids]) => `${ids.length} ${kind}`)
      .join(', ');
    const outcome = options.dryRun
      ? 'Nothing was kept.'
      : options.publish
        ? 'Published.'
        : 'Kept as a draft; add --publish to release it.';
    console.log(
      options.json ? JSON.stringify(result) : `${result.sessions.length} sessions: ${counts}. ${outcome}`,
    );
  });

program.parseAsync().catch((error: Error) => {
  console.error(error.message || String(error));
  process.exitCode = 1;
});
