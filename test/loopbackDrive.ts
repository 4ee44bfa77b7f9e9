import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

interface DriveFile {
  id: string;
  name: string;
  text: string;
}
type Reply = [status: number, body?: unknown, headers?: Record<string, string>];

const refusal = (code: number, reason: string): Reply => [
  code,
  { error: { code, errors: [{ domain: 'global', reason }] } },
];
const OPEN_TO_PAGES = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
  'Access-Control-Allow-Headers': 'authorization, content-type',
  'Access-Control-Expose-Headers': 'location',
};

/** A stand-in for Drive's app data folder and Google's consent page, as their references say. */
export async function startLoopbackDrive() {
  const tokens = new Map<string, string>();
  const folders = new Map<string, DriveFile[]>();
  const sessions = new Map<string, string>();
  let serial = 0;

  function create(account: string, metadata: string, text: string): Reply {
    const { name, parents } = JSON.parse(metadata);
    if (parents?.join() !== 'appDataFolder') return refusal(403, 'insufficientScopes');
    if (drive.full) return refusal(403, 'storageQuotaExceeded');
    const id = `file-${++serial}`;
    drive.files(account).push({ id, name, text });
    return [200, { id }];
  }

  function list(account: string, query: URLSearchParams): Reply {
    if (query.get('spaces') !== 'appDataFolder') return refusal(403, 'insufficientScopes');
    const from = Number(query.get('pageToken')?.replace('from+', '') ?? 0);
    if (Number.isNaN(from)) return refusal(400, 'invalid');
    const to = from + Math.min(Number(query.get('pageSize') ?? 100), drive.pageSize);
    const all = drive.files(account);
    const files = all.slice(from, to).map(({ id, name }) => ({ id, name }));
    return [200, { files, nextPageToken: to < all.length ? `from+${to}` : undefined }];
  }

  function upload(account: string, query: URLSearchParams, type: string, body: string): Reply {
    const session = sessions.get(query.get('upload_id') ?? '');
    if (session) return create(account, session, body);
    if (query.get('uploadType') === 'resumable') {
      sessions.set(String(++serial), body);
      return [200, '', { Location: `${drive.address}/upload/drive/v3/files?upload_id=${serial}` }];
    }
    if (Buffer.byteLength(body) > 5 * 1024 * 1024) return refusal(413, 'uploadTooLarge');
    const boundary = /^multipart\/related; boundary=(.+)$/.exec(type)?.[1];
    const [, metadata, text, end] = `\r\n${body}`
      .split(`\r\n--${boundary}`)
      .map(part => part.replace(/^\r\n.*?\r\n\r\n/s, ''));
    if (!metadata || text === undefined || end !== '--') return refusal(400, 'badContent');
    return create(account, metadata, text);
  }

  function answer({ method, headers, url }: IncomingMessage, body: string): Reply {
    const { pathname, searchParams: query } = new URL(url ?? '', drive.address);
    if (method === 'OPTIONS') return [204];
    if (pathname === '/o/oauth2/v2/auth') {
      const granted = `#state=${query.get('state')}&access_token=${drive.grant()}`;
      return [302, '', { Location: query.get('redirect_uri') + granted }];
    }
    drive.requests++;
    const account = tokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
    if (!account) return refusal(401, 'authError');
    const planned = drive.refusals.shift();
    if (planned) return refusal(...planned);
    if (pathname === '/drive/v3/about') return [200, { user: { permissionId: account } }];
    if (pathname === '/drive/v3/files') return list(account, query);
    if (pathname === '/upload/drive/v3/files') {
      return upload(account, query, headers['content-type'] ?? '', body);
    }
    const files = drive.files(account);
    const index = files.findIndex(({ id }) => pathname === `/drive/v3/files/${id}`);
    if (index < 0) return refusal(404, 'notFound');
    if (method === 'DELETE') return files.splice(index, 1) && [204];
    return [200, query.get('alt') === 'media' ? files[index]?.text : {}];
  }

  const server = createServer(async (request, response) => {
    const [status, body = '', headers] = answer(request, await readText(request).catch(() => ''));
    response.writeHead(status, { ...OPEN_TO_PAGES, ...headers });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const drive = {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Who signs in next. */
    account: 'first',
    requests: 0,
    pageSize: 1000,
    full: false,
    /** Each refuses one request. */
    refusals: [] as [code: number, reason: string][],
    files(account = 'first'): DriveFile[] {
      if (!folders.has(account)) folders.set(account, []);
      return folders.get(account) ?? [];
    },
    grant(): string {
      const token = `token-${++serial}`;
      tokens.set(token, drive.account);
      return token;
    },
    expireTokens: (): void => tokens.clear(),
    close(): void {
      server.close();
      server.closeAllConnections();
    },
  };
  return drive;
}
