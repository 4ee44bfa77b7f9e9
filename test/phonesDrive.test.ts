import { beforeEach, expect, jest, test } from '@jest/globals';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { clouds } from '../src/platform/clouds.android';

// A stand-in, which shows our side's handling and not that Google's calls work.
jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));
jest.mock('../src/sync/stores/driveStore', () => ({ createDriveStore: access => access }));

const [{ store: access, disconnect }] = clouds;

beforeEach(async () => {
  let [issued, signedIn] = [0, true];
  Object.assign(GoogleSignin, {
    configure() {},
    signOut: async () => void (signedIn = false),
    signInSilently: async () => ({ type: signedIn ? 'success' : 'noSavedCredentialFound' }),
    getTokens: jest.fn(async () => ({ accessToken: `token ${++issued}` })),
    clearCachedAccessToken: jest.fn(async () => null),
  });
  await disconnect();
  signedIn = true;
});

test('downloads that are refused together, or late, share one renewal', async () => {
  const refused = await access.token();
  const renewed = await Promise.all([access.renew(refused), access.renew(refused), access.token()]);
  expect([...renewed, await access.renew(refused)]).toEqual(Array(4).fill('token 2'));
  expect(GoogleSignin.clearCachedAccessToken.mock.calls).toEqual([[refused]]);
});

test('a declined consent screen asks to reconnect, and is not opened again', async () => {
  GoogleSignin.getTokens.mockRejectedValue(
    new Error('Failed authentication recovery attempt, probably user-rejected.'),
  );
  await expect(access.token()).rejects.toMatchObject({ problem: 'expired' });
  await expect(access.token()).rejects.toMatchObject({ problem: 'expired' });
  expect(GoogleSignin.getTokens).toHaveBeenCalledTimes(1);
});

test('a network failure leaves the user signed in', async () => {
  GoogleSignin.getTokens.mockRejectedValueOnce(new Error('NetworkError'));
  await expect(access.token()).rejects.toMatchObject({ problem: 'offline' });
  expect(await access.token()).toBe('token 1');
});
