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
/** Stored with the session, for a later release that changes its shape. */
const FORMAT = 1;
const shelf = new Shelf(deviceStorage);

export async function loadSession(): Promise<Session> {
  const [stored, kept] = await Promise.all([
    shelf.get<Session>(KEY).catch(() => undefined),
    // A keystore can lose its key. The user then signs in again.
    tokenVault.read().catch(() => undefined),
  ]);
  const builtIn: string | undefined = Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_SERVER_URL;
  // The two are stored apart, and the iOS keychain outlives an uninstall. A token counts only beside
  // its own account, or one user's queue could be sent in another's name.
  const [owner, token] = kept?.split(' ') ?? [];
  const signedIn = owner === stored?.account?.user.id;
  return { ...stored, serverUrl: stored?.serverUrl || builtIn || '', token: signedIn ? token : undefined };
}

/** The token goes first, so that another tab that hears of the session finds both. */
export function saveSession({ token, ...rest }: Session): Promise<void> {
  return shelf.exclusively(async () => {
    await (token ? tokenVault.keep(`${rest.account?.user.id} ${token}`) : tokenVault.forget());
    await shelf.set(KEY, { ...rest, format: FORMAT });
  });
}

/** Reports the session whenever another browser tab changes it. Returns the function that stops it. */
export function followSession(listener: (session: Session) => void): () => void {
  return shelf.watch((keys) => {
    if (keys.includes(KEY)) void loadSession().then(listener);
  });
}
