import { GoogleSignin, isErrorWithCode } from '@react-native-google-signin/google-signin';
import { CloudError, type Cloud } from '../sync/cloudStore';
import { DRIVE_SCOPE, type DriveAccess } from '../sync/stores/driveApi';
import { createDriveStore } from '../sync/stores/driveStore';

/** Play services' DEVELOPER_ERROR: no OAuth client matches this package and signature. */
const NO_OAUTH_CLIENT = '10';

let known: string | undefined;

/** Called only once the user has chosen Drive. */
const configure = (): void => GoogleSignin.configure({ scopes: [DRIVE_SCOPE] });

async function fetchToken(): Promise<string> {
  configure();
  const offline = (error: unknown): never => {
    throw new CloudError('offline', String(error));
  };
  const { type } = await GoogleSignin.signInSilently().catch(offline);
  if (type !== 'success') throw new CloudError('expired');
  return (await GoogleSignin.getTokens().catch(offline)).accessToken;
}

const access: DriveAccess = {
  token: async () => (known ??= await fetchToken()),
  async renew(refused) {
    known = undefined;
    await GoogleSignin.clearCachedAccessToken(refused);
    return access.token();
  },
};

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
  { id: 'drive', store: createDriveStore(access), connect, disconnect },
];
