import type { Database, SqlValue } from '../storage/database';
import type { DatabaseName, DatabaseReply, DatabaseRequest } from './databaseProtocol';

declare const __BIBLE__: { url: string; version: string };

export async function openDatabases(): Promise<Record<DatabaseName, Database>> {
  const worker = new Worker(new URL('./databaseWorker.web.ts', import.meta.url), {
    type: 'module',
  });
  // The worker answers in the order asked.
  const waiting: ((reply: DatabaseReply) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<DatabaseReply>) => waiting.shift()?.(data);
  worker.onerror = () => waiting.shift()?.({ error: 'The database worker did not start' });

  async function ask(request: DatabaseRequest): Promise<unknown[]> {
    worker.postMessage(request);
    const { rows = [], error } = await new Promise<DatabaseReply>(done => waiting.push(done));
    if (error) throw new Error(error);
    return rows;
  }
  const connect = (name: DatabaseName): Database => ({
    all: <Row>(sql: string, params?: readonly SqlValue[]) =>
      ask({ action: 'all', name, statement: { sql, params } }) as Promise<Row[]>,
    transact: async statements => void (await ask({ action: 'transact', name, statements })),
  });

  void navigator.storage.persist();
  const bibleUrl = new URL(__BIBLE__.url, document.baseURI).href;
  await ask({ action: 'open', bibleUrl, bibleVersion: __BIBLE__.version });
  return { bible: connect('bible'), user: connect('user') };
}
