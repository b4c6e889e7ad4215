import { Redirect } from 'expo-router';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import { useCompanyState } from '@/hooks/core/useScopeState';
import { useIsKeeper } from '@/hooks/stock/useIsKeeper';

import { Screen } from './Screen';

/** All that a warehouse keeper may open, so that a new route is closed to them unless named here. */
const KEEPER_ROUTES = /^(\(tabs\)|stock-docs\/.+|settings\/profile|sync)$/;

function CompanyGate({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const closed = useIsKeeper() && !KEEPER_ROUTES.test(name);
  const company = useCompanyState();
  const state = company === 'ready' && closed ? 'missing' : company;
  return state === 'ready' ? children : <Screen title={t('common.appName')} onBack={null} state={state} />;
}

/** Wraps every top-level route, so that a new one needs a signed-in user and a company unless named here. */
export function RouteGuard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { token } = useSession().session;
  const workspace = use(WorkspaceContext);

  if (name.startsWith('(auth)')) return token ? <Redirect href="/" /> : children;
  if (!token) return <Redirect href="/sign-in" />;
  if (name.startsWith('companies')) return children;
  return workspace ? (
    <CompanyGate key={workspace.companyId} name={name}>
      {children}
    </CompanyGate>
  ) : (
    <Redirect href="/companies" />
  );
}
