import { z } from 'zod';
import { newId } from '../domain/ids';
import { CloudError, type Cloud } from '../sync/cloudStore';
import { DRIVE_ADDRESS, DRIVE_SCOPE, type DriveAccess } from '../sync/stores/driveApi';
import { createDriveStore } from '../sync/stores/driveStore';
import { preferences } from './preferences';

declare const __GOOGLE_CLIENT_ID__: string;
declare const testDrive: { address: string; clientId: string } | undefined;

const standIn = import.meta.env.MODE === 'test' && typeof testDrive !== 'undefined' && testDrive;
const { address, clientId } = standIn || { address: DRIVE_ADDRESS, clientId: __GOOGLE_CLIENT_ID__ };
const CONSENT = `${standIn ? address : 'https://accounts.google.com'}/o/oauth2/v2/auth`;
const TOKEN_KEY = 'driveToken';
/** `connected.html` posts the address that Google sent the window to on this channel. */
const answers = new BroadcastChannel('drive-consent');

const access: DriveAccess = {
  async token() {
    const token = z.string().safeParse(preferences.read(TOKEN_KEY)).data;
    if (!token) throw new CloudError(clientId ? 'expired' : 'unconfigured');
    return token;
  },
  async renew(refused) {
    if (preferences.read(TOKEN_KEY) === refused) preferences.remove(TOKEN_KEY);
    return access.token();
  },
};

/** Google's flow for pages without a server. None of its scripts runs beside the user's notes. */
function connect(): Promise<boolean> {
  if (!clientId) return Promise.reject(new CloudError('unconfigured'));
  const state = newId();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: new URL('connected.html', document.baseURI).href,
    response_type: 'token',
    scope: DRIVE_SCOPE,
    state,
  });
  if (!open(`${CONSENT}?${query}`, 'drive-consent', 'popup,width=500,height=650')) {
    return Promise.reject(new Error('The browser blocked the sign-in window'));
  }
  return new Promise(resolve => {
    answers.onmessage = ({ data }: MessageEvent<string>) => {
      const answer = new URLSearchParams(data);
      if (answer.get('state') !== state) return;
      const token = answer.get('access_token');
      if (token) preferences.write(TOKEN_KEY, token);
      resolve(Boolean(token));
    };
  });
}

export const drive: Cloud = {
  id: 'drive',
  store: createDriveStore(access, address),
  connect,
  disconnect: async () => preferences.remove(TOKEN_KEY),
};
