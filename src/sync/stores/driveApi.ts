import { CloudError } from '../cloudStore';

export const DRIVE_ADDRESS = 'https://www.googleapis.com';
export const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const TIMEOUT_MS = 120_000;

/** Both reject with a `CloudError` when there is no token to give. */
export interface DriveAccess {
  token(): Promise<string>;
  renew(refused: string): Promise<string>;
}

interface DriveRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

export interface DriveReply {
  status: number;
  text: string;
  location: string | null;
}

async function exchange(url: string, request: DriveRequest, token: string): Promise<DriveReply> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    const reply = await fetch(url, { ...request, headers, signal: abort.signal });
    const location = reply.headers.get('Location');
    return { status: reply.status, text: await reply.text(), location };
  } catch (error) {
    throw new CloudError('offline', String(error));
  } finally {
    clearTimeout(timer);
  }
}

/** One call to Drive. Rate limits are not retried here: the whole round backs off. */
export async function callDrive(
  access: DriveAccess,
  url: string,
  request: DriveRequest = {},
  alsoAccepted?: number,
): Promise<DriveReply> {
  const token = await access.token();
  let reply = await exchange(url, request, token);
  if (reply.status === 401) reply = await exchange(url, request, await access.renew(token));
  if (reply.status < 300 || reply.status === alsoAccepted) return reply;
  const reason = /"reason":\s*"(\w+)"/.exec(reply.text)?.[1] ?? '';
  if (reply.status === 401 || reason === 'insufficientPermissions') throw new CloudError('expired');
  if (reason === 'storageQuotaExceeded') throw new CloudError('full');
  const busy = reply.status === 429 || reply.status >= 500 || /limitExceeded/i.test(reason);
  throw new CloudError(busy ? 'busy' : 'refused', `HTTP ${reply.status} ${reason}`.trim());
}
