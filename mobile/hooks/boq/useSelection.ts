import { useState } from 'react';

import { type Ids, NO_IDS, toggled } from './id-sets';

export interface Selection {
  /** Rows show their ticks and handles, even while none is ticked. */
  active: boolean;
  ids: Ids;
  choose: (ids: Ids) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [ids, choose] = useState<Ids>();
  return {
    active: !!ids,
    ids: ids ?? NO_IDS,
    choose,
    toggle: (id) => choose((before = NO_IDS) => toggled(before, id)),
    end: () => choose(undefined),
  };
}
