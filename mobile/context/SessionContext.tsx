import { createContext, type ReactNode, use, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { currentLanguage, i18n } from '@/locales';
import type { Api } from '@/services/core/api';
import { HttpApi } from '@/services/core/httpApi';
import { followSession, loadSession, saveSession, type Session } from '@/services/session';
import { forgetUser } from '@/services/userData';
import { showNotice } from '@/utils/notices';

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

/** Browser tabs share who is signed in, and each keeps its own company. */
function adopted(own: Session, shared: Session): Session {
  const sameUser = own.token && own.account?.user.id === shared.account?.user.id;
  return { ...shared, language: own.language, companyId: (sameUser && own.companyId) || shared.companyId };
}

/** Shows nothing until the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [session, setSession] = useState<Session>();
  const latest = useRef(session);
  const { serverUrl = '', token } = session ?? {};

  useEffect(() => {
    const take = (next: Session): void => setSession((latest.current = next));
    void loadSession().then(async (loaded) => {
      if (loaded.language) await i18n.changeLanguage(loaded.language);
      take(loaded);
    });
    return followSession((shared) => {
      const own = latest.current;
      if (!own) return;
      if (own.account && !shared.account) void forgetUser(own.account.user.id);
      take(adopted(own, shared));
    });
  }, []);

  const change = useCallback((fields: Partial<Session>) => {
    if (!latest.current) return;
    const next = { ...latest.current, ...fields };
    setSession((latest.current = next));
    // On a full device the session lasts until the app closes, and the store reports the lack of room.
    saveSession(next).catch(() => undefined);
  }, []);

  const api = useMemo(() => {
    // The user's cache and queue stay, for when they sign in again.
    const onSignedOut = (): void => {
      if (!token || latest.current?.token !== token) return;
      change({ token: undefined });
      showNotice(i18n.t('sync.signedOut'), { tone: 'warning' });
    };
    return new HttpApi({ serverUrl, token, language: currentLanguage, onSignedOut });
  }, [serverUrl, token, change]);

  const value = useMemo(() => session && { session, change, api }, [session, change, api]);
  return value && <SessionContext value={value}>{children}</SessionContext>;
}
