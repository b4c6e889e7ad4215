import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';

import { attempt } from '../core/attempt';
import { useRows } from '../core/useStore';

/** The user's own starred library items. */
export function useFavourites(): { ids: ReadonlySet<string>; toggle: (itemId: string) => void } {
  const workspace = useWorkspace();
  const stars = useRows('library-favourites');
  return useMemo(() => {
    const toggle = (library_item_id: string): void => {
      const own = stars.filter((star) => star.library_item_id === library_item_id);
      attempt(() =>
        own.length > 0
          ? workspace.write(own.map(({ id }) => ({ method: 'delete', resource: 'library-favourites', id })))
          : workspace.create('library-favourites', { library_item_id }),
      );
    };
    return { ids: new Set(stars.map((star) => star.library_item_id)), toggle };
  }, [workspace, stars]);
}
