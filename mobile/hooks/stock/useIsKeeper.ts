import { useActor } from '../core/useStore';

/** Whether the user has the warehouse role, whose app is Warehouse and Materials alone. */
export const useIsKeeper = (): boolean => useActor().role === 'warehouse';
