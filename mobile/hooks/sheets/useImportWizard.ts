import type { Place } from '@cbq/domain/boq/operations';
import { canPrice } from '@cbq/domain/roles';
import type { ImportTarget } from '@cbq/domain/sheets/mapping';

import { useWorkspace } from '@/context/WorkspaceContext';
import { importPath } from '@/services/entities/sheets';

import { useActor } from '../core/useStore';
import { type Destination, useDestination } from './useDestination';
import { type ImportPreviewState, useImportPreview } from './useImportPreview';
import { type ImportRun, useImportRun } from './useImportRun';
import { type ImportSource, useImportSource } from './useImportSource';

export interface ImportWizardState {
  target: ImportTarget;
  withPrices: boolean;
  source: ImportSource;
  preview: ImportPreviewState;
  destination: Destination;
  run: ImportRun;
}

/** Without a bill, the import is into the library. An import goes last in its section. */
export function useImportWizard(boqId: string | undefined, place: Place | undefined): ImportWizardState {
  const path = importPath(useWorkspace().companyId, boqId);
  const preview = useImportPreview(path);
  const { read } = preview;
  const withSections =
    read.length > 1 || read.some(({ rows }) => rows.some(({ kind }) => kind === 'section'));
  const destination = useDestination(boqId, place && { parent_id: place.parent_id }, withSections);
  const bill = boqId ? { id: boqId, parentId: destination.landing.place.parent_id } : undefined;
  return {
    target: bill ? 'boq' : 'library',
    withPrices: canPrice(useActor()),
    source: useImportSource(preview.start),
    preview,
    destination,
    run: useImportRun(path, preview.request, bill),
  };
}
