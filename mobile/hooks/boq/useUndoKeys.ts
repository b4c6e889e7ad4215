/* eslint-disable no-restricted-globals -- The effect runs only in a browser. */
import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { BillEdits } from './useBillEdits';

/** Ctrl+Z, and Ctrl+Y or Ctrl+Shift+Z, in a browser. A text field keeps its own undo. */
export function useUndoKeys(step: BillEdits['step'], active: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !active) return;
    const listen = (event: KeyboardEvent): void => {
      const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
      if (typing || !(event.ctrlKey || event.metaKey) || !/^[zy]$/i.test(event.key)) return;
      event.preventDefault();
      step(event.shiftKey || event.key === 'y' ? 'redo' : 'undo');
    };
    document.addEventListener('keydown', listen);
    return () => document.removeEventListener('keydown', listen);
  }, [step, active]);
}
