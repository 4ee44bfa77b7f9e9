import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { CloudError, type Cloud } from '../sync/cloudStore';
import { DRIVE_SCOPE } from '../sync/stores/driveApi';
import { createDriveStore } from '../sync/stores/driveStore';

/** Play services' DEVELOPER_ERROR: no OAuth client matches this package and signature. */
const NO_OAUTH_CLIENT = '10';
/** The library has no code for the user's no to a consent screen that `getTokens` opened. */
const CONSENT_DECLINED = 'Failed authentication recovery';

let known: string | undefined;
let fetching: Promise<string> | undefined;

/** Called only once the user has chosen Drive. */
const configure = (): void => GoogleSignin.configure({ scopes: [DRIVE_SCOPE] });

async function explain(error: unknown): Promise<never> {
  if (!String(error).includes(CONSENT_DECLINED)) throw new CloudError('offline', String(error));
  // Coming back from that screen starts a round, which would open it again.
  await GoogleSignin.signOut();
  throw new CloudError('expired');
}

async function fetchToken(refused?: string): Promise<string> {
  configure();
  known = undefined;
  if (refused) await GoogleSignin.clearCachedAccessToken(refused).catch(explain);
  const { type } = await GoogleSignin.signInSilently().catch(explain);
  if (type !== 'success') throw new CloudError('expired');
  known = (await GoogleSignin.getTokens().catch(explain)).accessToken;
  return known;
}

/** Downloads run side by side, and the library drops a call when a second one begins. */
async function token(refused?: string): Promise<string> {
  if (known !== undefined && known !== refused) return known;
  fetching ??= fetchToken(refused).finally(() => (fetching = undefined));
  return fetching;
}

async function connect(): Promise<boolean> {
  configure();
  known = undefined;
  try {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    return (await GoogleSignin.signIn()).type === 'success';
  } catch (error) {
    const unconfigured = isErrorWithCode(error) && error.code === NO_OAUTH_CLIENT;
    throw unconfigured ? new CloudError('unconfigured') : error;
  }
}

async function disconnect(): Promise<void> {
  configure();
  known = undefined;
  await GoogleSignin.signOut();
}

export const clouds: readonly Cloud[] = [
  { id: 'drive', store: createDriveStore({ token, renew: token }), connect, disconnect },
];
