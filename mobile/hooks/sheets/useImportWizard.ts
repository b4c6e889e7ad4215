import type { Place } from '@cbq/domain/boq/operations';
import { landingOf, type Target } from '@cbq/domain/library/target';
import { canPrice } from '@cbq/domain/roles';
import type { ImportTarget } from '@cbq/domain/sheets/mapping';

import { useWorkspace } from '@/context/WorkspaceContext';
import { importPath } from '@/services/entities/sheets';

import { useOutline } from '../boq/useOutline';
import { useActor } from '../core/useStore';
import { type ImportPreviewState, useImportPreview } from './useImportPreview';
import { type ImportRun, useImportRun } from './useImportRun';
import { type ImportSource, useImportSource } from './useImportSource';
import { useTarget } from './useTarget';

export interface ImportWizardState {
  into: ImportTarget;
  withPrices: boolean;
  source: ImportSource;
  preview: ImportPreviewState;
  target: Target;
  setTarget: (target: Target) => void;
  run: ImportRun;
}

/** Without a bill, the import is into the library. An import goes last in its section. */
export function useImportWizard(boqId: string | undefined, place: Place | undefined): ImportWizardState {
  const path = importPath(useWorkspace().companyId, boqId);
  const preview = useImportPreview(path);
  const { read } = preview;
  const withSections =
    read.length > 1 || read.some(({ rows }) => rows.some(({ kind }) => kind === 'section'));
  const outline = useOutline(boqId);
  const [target, setTarget] = useTarget(place && { parent_id: place.parent_id }, withSections);
  const bill = boqId ? { id: boqId, parentId: landingOf(outline, target.place).place.parent_id } : undefined;
  return {
    into: bill ? 'boq' : 'library',
    withPrices: canPrice(useActor()),
    source: useImportSource(preview.start),
    preview,
    target,
    setTarget,
    run: useImportRun(path, preview.request, bill),
  };
}
