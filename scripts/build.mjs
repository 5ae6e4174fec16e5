import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'vite';

export async function buildPages(config, outDir) {
  await build({ configFile: 'apps/mobile/vite.config.mts', logLevel: 'warn', ...config });
  for (const name of readdirSync(outDir, { recursive: true }).filter((file) =>
    /\.(js|css|html|svg)$/.test(file),
  )) {
    const file = join(outDir, name);
    writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

export async function buildProduct() {
  await buildPages({}, 'dist/web');
  await build({
    configFile: false,
    logLevel: 'warn',
    // One file with its libraries inside, apart from the native one.
    ssr: { noExternal: true, external: ['better-sqlite3', 'pg-native'] },
    build: {
      ssr: 'apps/server/src/cli/main.ts',
      emptyOutDir: false,
      rolldownOptions: { output: { entryFileNames: 'cli.js', codeSplitting: false } },
    },
  });
}

if (process.argv[1] === import.meta.filename) await buildProduct();
