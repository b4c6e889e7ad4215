import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

import { currentLanguage, i18n } from '@/locales';
import type { Api } from '@/services/core/api';
import { HttpApi } from '@/services/core/httpApi';
import { loadSession, saveSession, type Session } from '@/services/session';

interface SessionValue {
  session: Session;
  change: (fields: Partial<Session>) => void;
  api: Api;
}

export const SessionContext = createContext<SessionValue | undefined>(undefined);

export function useSession(): SessionValue {
  const value = use(SessionContext);
  if (!value) throw new Error('useSession needs a SessionProvider');
  return value;
}

/** Shows nothing until the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [session, setSession] = useState<Session>();
  const { serverUrl = '', token } = session ?? {};

  useEffect(() => {
    void loadSession().then(async (loaded) => {
      if (loaded.language) await i18n.changeLanguage(loaded.language);
      setSession(loaded);
    });
  }, []);

  useEffect(() => {
    if (session) void saveSession(session);
  }, [session]);

  const api = useMemo(() => {
    // The user's cache and queue stay, for when they sign in again.
    const onSignedOut = (): void =>
      setSession((now) => (now && now.token === token ? { ...now, token: undefined } : now));
    return new HttpApi({ serverUrl, token, language: currentLanguage, onSignedOut });
  }, [serverUrl, token]);

  const change = useMemo(
    () => (fields: Partial<Session>) => setSession((now) => now && { ...now, ...fields }),
    [],
  );
  const value = useMemo(() => session && { session, change, api }, [session, change, api]);
  return value && <SessionContext value={value}>{children}</SessionContext>;
}
