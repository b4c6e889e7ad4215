import { classificationTree } from '@cbq/domain/classifications';
import { ENTITIES, type Row } from '@cbq/domain/models';
import { byName } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';
import { useCanWrite, useRows } from '../core/useStore';

/** What a `ChoiceField` needs: the choices, and a way to add one on the spot where the role allows it. */
export interface Choices {
  choices: { id: string; label: string; detail?: string; depth?: number }[];
  onCreate?: (name: string) => string | undefined;
}

export function useQuickCreate(
  resource: 'partners' | 'classifications' | 'stores' | 'workers' | 'machines',
  extra: object = {},
): Choices['onCreate'] {
  const workspace = useWorkspace();
  if (!useCanWrite(resource)) return undefined;
  return (name) => {
    const id = workspace.newId();
    return attempt(() => workspace.create(resource, { name, ...extra }, id)) ? id : undefined;
  };
}

export function useClassificationChoices(): Choices {
  const all = useRows('classifications');
  const choices = useMemo(
    () =>
      classificationTree(all).map(({ row, depth }) => ({
        id: row.id,
        label: ENTITIES.classifications.label(row),
        depth,
      })),
    [all],
  );
  return { choices, onCreate: useQuickCreate('classifications') };
}

/** Partners of this kind come first. An archived one is offered only where it is `chosen` already. */
export function usePartnerChoices(kind: Row<'partners'>['kind'][number], chosen?: string | null): Choices {
  const all = useRows('partners');
  const choices = useMemo(
    () =>
      all
        .filter(({ id, archived }) => !archived || id === chosen)
        .sort((a, b) => Number(b.kind.includes(kind)) - Number(a.kind.includes(kind)) || byName(a, b))
        .map(({ id, name, oib, city }) => ({
          id,
          label: name,
          detail: [oib, city].filter(Boolean).join(' · '),
        })),
    [all, kind, chosen],
  );
  return { choices, onCreate: useQuickCreate('partners', { kind: [kind] }) };
}
