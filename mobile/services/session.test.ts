import { getItemAsync } from 'expo-secure-store';

import { loadSession, saveSession } from './session';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

test('a keystore that cannot be read signs the user out, and keeps the rest', async () => {
  const account: any = { user: { id: 'ana' }, memberships: [] };
  await saveSession({ serverUrl: 'https://example.com', token: 'secret', account });
  jest.mocked(getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));
  expect(await loadSession()).toMatchObject({ serverUrl: 'https://example.com', account, token: undefined });
});
