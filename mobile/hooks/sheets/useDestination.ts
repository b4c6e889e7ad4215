import type { Place } from '@cbq/domain/boq/operations';
import { type Basket, type Landing, landingOf } from '@cbq/domain/library/basket';
import { useMemo, useState } from 'react';

import { useOutline } from '../boq/useOutline';

type Aim = Pick<Basket, 'target' | 'newSection'>;

/** Where new rows will land in a bill. */
export interface Destination {
  landing: Landing;
  newSection?: string;
  change: (aim: Aim) => void;
}

const TOP_LEVEL: Place = { parent_id: null };

/** Until the user chooses, sections go to the top level, and bare items to the end of the last section. */
export function useDestination(
  boqId: string | undefined,
  given: Place | undefined,
  withSections: boolean,
): Destination {
  const outline = useOutline(boqId);
  const [aim, change] = useState<Aim>({ target: given });
  const target = aim.target ?? (withSections ? TOP_LEVEL : undefined);
  const landing = useMemo(() => landingOf(outline, target), [outline, target]);
  return { landing, newSection: aim.newSection, change };
}
