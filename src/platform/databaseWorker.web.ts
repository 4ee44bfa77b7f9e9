import initSqlite, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import type { Statement } from '../storage/database';
import type { DatabaseName, DatabaseReply, DatabaseRequest } from './databaseProtocol';

const USER_CACHE_KB = 64_000;

let databases: Record<DatabaseName, Database>;

const POOL = {
  name: 'bible-study-notes',
  // Otherwise the library answers any failure to open its files by deleting them all.
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};
const RETRY = { times: 30, afterMs: 100 };

/** The worker of a page that was just closed or reloaded holds the files a moment longer. */
async function openPool(): Promise<SAHPoolUtil> {
  const sqlite = await initSqlite();
  for (let tries = 1; ; tries++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL);
    } catch (error) {
      if (tries === RETRY.times) throw error;
      await new Promise(resolve => setTimeout(resolve, RETRY.afterMs));
    }
  }
}

/** The pool lists a file only once its import is whole, so an interrupted copy is redone. */
async function installBible(pool: SAHPoolUtil, url: string, version: string): Promise<string> {
  const file = `/bible-${version}.db`;
  if (pool.getFileNames().includes(file)) return file;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The Bible could not be loaded (HTTP ${response.status})`);
  const bytes = await response.arrayBuffer();
  for (const old of pool.getFileNames()) if (old.startsWith('/bible-')) pool.unlink(old);
  await pool.importDb(file, bytes);
  return file;
}

function run(database: Database, { sql, params }: Statement): unknown[] {
  return database.selectObjects(sql, params?.length ? [...params] : undefined);
}

/** A large transaction repeats a few statements, so each is prepared once. */
function runAll(database: Database, statements: readonly Statement[]): void {
  const prepared = new Map<string, PreparedStatement>();
  try {
    for (const { sql, params } of statements) {
      const statement = prepared.get(sql) ?? database.prepare(sql);
      prepared.set(sql, statement);
      if (params?.length) statement.bind([...params]);
      statement.stepReset();
    }
  } finally {
    for (const statement of prepared.values()) statement.finalize();
  }
}

async function answer(request: DatabaseRequest): Promise<unknown[]> {
  if (request.action === 'open') {
    const pool = await openPool();
    const bible = await installBible(pool, request.bibleUrl, request.bibleVersion);
    databases = { bible: new pool.OpfsSAHPoolDb(bible), user: new pool.OpfsSAHPoolDb('/user.db') };
    databases.user.exec(`PRAGMA cache_size = -${USER_CACHE_KB}`);
    return [];
  }
  const database = databases[request.name];
  if (request.action === 'all') return run(database, request.statement);
  database.transaction(() => runAll(database, request.statements));
  return [];
}

let queue = Promise.resolve();
onmessage = ({ data }: MessageEvent<DatabaseRequest>) => {
  queue = queue
    .then(() => answer(data))
    .then(
      (rows): DatabaseReply => ({ rows }),
      (error: unknown): DatabaseReply => ({ error: String(error) }),
    )
    .then(reply => postMessage(reply));
};
