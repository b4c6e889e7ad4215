import { type Candidate, candidatesOf } from '@cbq/domain/library/save-rows';
import { useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';

import { useOutline } from '../boq/useOutline';
import { useTable } from '../core/useStore';

/** The rows as library items, fixed when the sheet opens so that a sync moves nothing under a finger. */
export function useCandidates(boqId: string, ids: string[] | undefined): Candidate[] {
  const { newId } = useWorkspace();
  const { rows } = useOutline(boqId);
  const library = useTable('library-items');
  const [candidates] = useState(() => candidatesOf(rows, ids, library, newId));
  return candidates;
}
