import type { ReactNode } from 'react';

interface SaveRowsProps {
  boqId: string;
  /** Rows, sections with all inside them, or without it the whole bill. */
  ids?: string[];
  onClose: () => void;
}

export function SaveToLibrarySheet(_props: SaveRowsProps): ReactNode {
  return null;
}
