import { Platform } from 'react-native';
import files from 'react-native-fs';
import { open } from 'react-native-quick-sqlite';
import type { Database, SqlValue } from '../storage/database';
import type { DatabaseName } from './databaseProtocol';

const FOLDER = 'databases';
/** quick-sqlite places a location under the documents folder on iOS and the files folder on Android. */
const folder = `${files.DocumentDirectoryPath}/${FOLDER}`;

const bundled = Platform.select({
  android: {
    read: (name: string) => files.readFileAssets(name),
    copy: (name: string, to: string) => files.copyFileAssets(name, to),
  },
  default: {
    read: (name: string) => files.readFile(`${files.MainBundlePath}/${name}`),
    copy: (name: string, to: string) => files.copyFile(`${files.MainBundlePath}/${name}`, to),
  },
});

/** The copy gets its name only once it is whole, so an interrupted one is redone. */
async function installBible(): Promise<string> {
  const { version } = JSON.parse(await bundled.read('bible.json')) as { version: string };
  const name = `bible-${version}.db`;
  await files.mkdir(folder);
  if (await files.exists(`${folder}/${name}`)) return name;
  for (const old of await files.readDir(folder)) {
    if (old.name.startsWith('bible-')) await files.unlink(old.path);
  }
  await bundled.copy('bible.db', `${folder}/${name}.part`);
  await files.moveFile(`${folder}/${name}.part`, `${folder}/${name}`);
  return name;
}

function connect(name: string): Database {
  const connection = open({ name, location: FOLDER });
  // Before Android 13, SQLite finds no folder for temporary files, and a large sort or write fails.
  connection.execute('PRAGMA temp_store = MEMORY');
  // The library runs calls on a pool of threads, where a read could land inside a transaction.
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  }
  const run = (sql: string, params: readonly SqlValue[] = []) =>
    connection.executeAsync(sql, [...params]);
  return {
    all: (sql, params) => inTurn(async () => (await run(sql, params)).rows?._array ?? []),
    transact: statements =>
      inTurn(async () => {
        await run('BEGIN IMMEDIATE');
        try {
          for (const { sql, params } of statements) await run(sql, params);
          await run('COMMIT');
        } catch (error) {
          // After some errors, such as a full disk, SQLite has rolled back already.
          await run('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

export async function openDatabases(): Promise<Record<DatabaseName, Database>> {
  return { bible: connect(await installBible()), user: connect('user.db') };
}
