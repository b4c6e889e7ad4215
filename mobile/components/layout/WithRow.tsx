import type { Resource, Row } from '@cbq/domain/models';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { useRow } from '@/hooks/core/useStore';

import { Screen } from './Screen';

interface WithRowProps<R extends Resource> {
  resource: R;
  children: (row: Row<R>) => ReactNode;
}

/** For an `[id]` route: gives its row, or says that there is none. */
export function WithRow<R extends Resource>({ resource, children }: WithRowProps<R>): ReactNode {
  const row = useRow(resource, useLocalSearchParams<{ id: string }>().id);
  return row ? <Fragment key={row.id}>{children(row)}</Fragment> : <Screen title="" state="missing" />;
}
