import initSqlite from '@sqlite.org/sqlite-wasm';
import memoize from 'lodash/memoize';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import type { Statement } from '../src/storage/database';
import { BIBLE_DATABASE_PATH, BIBLE_MANIFEST_PATH, SHARED_PATH } from '../tools/paths';
import { bibleStatements } from './contents';
import { KJV_FILE } from './readers/kjv';
import { loadSources, MissingSourceError, sha256, type Sources } from './sources';
import pinned from './tables/sources.json';

const strict = process.argv.includes('--strict') || Boolean(process.env.CI);

/** Covers the tables, the pinned digests and all code that this build has loaded. */
function inputsDigest(): string {
  const code = Object.keys(require.cache).filter(file => !file.includes('node_modules'));
  const tables = readdirSync('data/tables').map(name => join('data/tables', name));
  const digests = [...code, ...tables, KJV_FILE].map(file => sha256(readFileSync(file)));
  return sha256(digests.sort().join()).slice(0, 16);
}

async function findSources(): Promise<Sources | undefined> {
  const mirror = join(SHARED_PATH, 'sources');
  const folder = process.env.BIBLE_SOURCES || (existsSync(mirror) ? mirror : undefined);
  try {
    return await loadSources(pinned, {
      folder: folder ?? 'data/build/sources',
      downloadFrom: folder ? undefined : 'https://raw.githubusercontent.com',
      onDownload(done, total) {
        const bar = '#'.repeat(Math.round((done / total) * 30)).padEnd(30, '.');
        process.stderr.write(
          `\rDownloading [${bar}] ${done}/${total}${done === total ? '\n' : ''}`,
        );
      },
    });
  } catch (error) {
    if (!(error instanceof MissingSourceError)) throw error;
    console.error(`The Korean Bible cannot be built: ${error.message}.`);
    console.error('Connect to the internet, or set BIBLE_SOURCES to a mirror (docs/data.md).');
    if (strict) process.exit(1);
    console.error('Going on with the KJV alone.');
    return undefined;
  }
}

async function toDatabaseFile(statements: Statement[]): Promise<Uint8Array> {
  const sqlite = await initSqlite();
  const database = new sqlite.oo1.DB();
  const prepare = memoize((sql: string) => database.prepare(sql));
  database.transaction(() => {
    for (const { sql, params } of statements) {
      if (params)
        prepare(sql)
          .bind([...params])
          .stepReset();
      else database.exec(sql);
    }
  });
  database.exec('VACUUM');
  return sqlite.capi.sqlite3_js_db_export(database);
}

function isBuilt(version: string): boolean {
  if (!existsSync(BIBLE_DATABASE_PATH) || !existsSync(BIBLE_MANIFEST_PATH)) return false;
  return readFileSync(BIBLE_MANIFEST_PATH, 'utf8') === JSON.stringify({ version });
}

async function build(): Promise<void> {
  const digest = inputsDigest();
  if (isBuilt(digest)) return;
  const sources = await findSources();
  const version = sources ? digest : `${digest}-kjv`;
  if (isBuilt(version)) return;
  console.error('Building the Bible database…');
  mkdirSync(dirname(BIBLE_DATABASE_PATH), { recursive: true });
  writeFileSync(`${BIBLE_DATABASE_PATH}.part`, await toDatabaseFile(bibleStatements(sources)));
  renameSync(`${BIBLE_DATABASE_PATH}.part`, BIBLE_DATABASE_PATH);
  writeFileSync(BIBLE_MANIFEST_PATH, JSON.stringify({ version }));
}

void build();
