import type { Place } from '@cbq/domain/boq/operations';
import type { Target } from '@cbq/domain/library/target';
import { useState } from 'react';

const TOP_LEVEL: Place = { parent_id: null };

/** Until the user chooses, sections go to the top level, and bare items to the end of the last section. */
export function useTarget(
  given: Place | undefined,
  withSections: boolean,
): [Target, (target: Target) => void] {
  const [chosen, choose] = useState<Target>();
  return [chosen ?? { place: given ?? (withSections ? TOP_LEVEL : undefined) }, choose];
}
