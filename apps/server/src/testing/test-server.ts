import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { type RunningServer, type ServerOptions, startServer } from '../server';
import { readSettings } from '../settings';

export interface TestServer extends RunningServer {
  /** Waits for the next mail to that address, and gives the code in its subject. */
  nextCode(email: string): Promise<string>;
}

async function newDatabase(adminUrl: string): Promise<string> {
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return new URL(name, adminUrl).href;
}

/** The real server with a real SMTP server, on PostgreSQL when TEST_DATABASE_URL is set and otherwise on SQLite. */
export async function startTestServer(options: Partial<ServerOptions> = {}): Promise<TestServer> {
  const inbox: { to: string | undefined; code: string | undefined }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) =>
      void text(stream).then((mail) => {
        inbox.push({ to: envelope.rcptTo[0]?.address, code: /^Subject:.*?(\d{8})/m.exec(mail)?.[1] });
        done();
      }),
  });
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
  const data = mkdtempSync(join(tmpdir(), 'conference-test-'));
  const adminUrl = process.env.TEST_DATABASE_URL;
  const settings = readSettings({
    SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    DATABASE_URL: adminUrl && (await newDatabase(adminUrl)),
  });
  const server = await startServer({ data, host: '127.0.0.1', port: 0, settings, ...options });
  return {
    ...server,
    async nextCode(email) {
      for (let tries = 0; tries < 600; tries++) {
        const index = inbox.findIndex(({ to }) => to === email);
        if (index >= 0) return inbox.splice(index, 1)[0]?.code ?? '';
        await setTimeout(25);
      }
      throw new Error(`No mail reached ${email}`);
    },
    async stop() {
      await server.stop();
      await new Promise<void>((closed) => smtp.close(closed));
      rmSync(data, { recursive: true });
    },
  };
}
