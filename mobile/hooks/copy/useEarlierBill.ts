import { compareBills } from '@cbq/domain/boq/order';
import { type Outline, outlineOf } from '@cbq/domain/boq/outline';
import type { Boq, BoqNode } from '@cbq/domain/models';
import { useMemo, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { ApiFailure } from '@/services/core/api';
import { billRowsPath, projectBillsPath } from '@/services/entities/sheets';

import { useOutline } from '../boq/useOutline';
import { type ServerData, useServerData } from '../core/useServerData';
import { useProjectId, useRows } from '../core/useStore';

export interface EarlierBill {
  projectId: string | null;
  /** Undefined until they are known, as is `outline`. */
  bills: Boq[] | undefined;
  boqId: string | null;
  outline: Outline | undefined;
  failure: ApiFailure | undefined;
  chooseProject: (id: string | null) => void;
  chooseBill: (id: string | null) => void;
}

/** A cached copy serves without a signal, but not once the server has said that it is gone. */
const usable = <T>({ data, failure }: ServerData<T>): T | undefined =>
  !failure || failure.unreachable ? data : undefined;

/** A bill to copy from. The open project's are on the device; any other comes from the server. */
export function useEarlierBill(intoBoqId: string): EarlierBill {
  const { companyId } = useWorkspace();
  const [projectId, chooseProject] = useState<string | null>(null);
  const [chosenId, chooseBill] = useState<string | null>(null);
  const isLocal = projectId === useProjectId();

  const localBills = useRows('boqs');
  const listed = useServerData<{ items: Boq[] }>(
    projectId && !isLocal ? projectBillsPath(companyId, projectId) : undefined,
  );
  const bills = (isLocal ? localBills : usable(listed)?.items)
    ?.filter(({ id }) => id !== intoBoqId)
    .sort(compareBills);
  const boqId = (bills?.length === 1 ? bills[0] : bills?.find(({ id }) => id === chosenId))?.id ?? null;

  const localOutline = useOutline(boqId ?? undefined);
  const fetched = useServerData<{ nodes: BoqNode[] }>(boqId && !isLocal ? billRowsPath(boqId) : undefined);
  const nodes = usable(fetched)?.nodes;
  const fetchedOutline = useMemo(() => nodes && outlineOf(nodes), [nodes]);

  return {
    projectId,
    bills,
    boqId,
    outline: boqId && isLocal ? localOutline : fetchedOutline,
    failure: bills ? fetched.failure : listed.failure,
    chooseProject,
    chooseBill,
  };
}
