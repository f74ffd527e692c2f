import { Passkey } from 'react-native-passkey';
import { passkeys } from '../../services/platform/passkeys';

test('returns the credential that the platform creates', async () => {
  jest.spyOn(Passkey, 'createPlatformKey').mockResolvedValue({ id: 'credential-id' });

  await expect(passkeys.createCredential({ challenge: 'abc' })).resolves.toMatchObject({
    id: 'credential-id',
  });
});

test.each([
  ['UserCancelled', 'passkey_cancelled'],
  ['NoCredentials', 'passkey_missing'],
  ['NotSupported', 'passkey_unsupported'],
  ['RequestFailed', 'passkey_invalid'],
])('reports the native error %s as %s', async (error, reason) => {
  jest.spyOn(Passkey, 'getPlatformKey').mockRejectedValue({ error, message: 'Native message' });

  await expect(passkeys.getCredential({ challenge: 'abc' })).rejects.toMatchObject({ reason });
});
