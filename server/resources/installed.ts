import type { AnyRow, Resource } from '@cbq/domain/models';

import type { Feature, Guards, RowWriter } from '../feature';

let features: readonly Feature[] = [];

/** Features import this folder, so the app hands them in instead of this folder importing them. */
export function installFeatures(installed: readonly Feature[]): void {
  features = installed;
}

export const guardsOf = (resource: Resource): Guards<AnyRow>[] =>
  features.flatMap(({ guards }) => (guards?.[resource] as Guards<AnyRow> | undefined) ?? []);

export const rowWriterOf = (resource: Resource): RowWriter | undefined =>
  features.find(({ rowWriters }) => rowWriters?.[resource])?.rowWriters?.[resource];
