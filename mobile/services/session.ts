import type { Account } from '@cbq/domain/account';
import type { Language } from '@cbq/domain/language';
import { Platform } from 'react-native';

import { Shelf } from './core/shelf';
import { deviceStorage } from './device/storage';
import { tokenVault } from './device/tokenVault';

export interface Session {
  /** Empty on the web, where the page's own server answers. */
  serverUrl: string;
  language?: Language;
  token?: string;
  account?: Account;
  companyId?: string;
}

const KEY = 'session';
const shelf = new Shelf(deviceStorage);

/** Everything that the device keeps for one user, in any company. */
export const userShelf = (userId: string): Shelf => shelf.within(`users/${userId}`);

export async function loadSession(): Promise<Session> {
  const [stored, token] = await Promise.all([shelf.get<Session>(KEY), tokenVault.read()]);
  const builtIn: string | undefined = Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_SERVER_URL;
  // The iOS keychain outlives an uninstall, so a token counts only beside the account that it belongs to.
  const signedIn = stored?.account && token;
  return { ...stored, serverUrl: stored?.serverUrl || builtIn || '', token: signedIn || undefined };
}

export async function saveSession({ token, ...rest }: Session): Promise<void> {
  await Promise.all([shelf.set(KEY, rest), token ? tokenVault.keep(token) : tokenVault.forget()]);
}
