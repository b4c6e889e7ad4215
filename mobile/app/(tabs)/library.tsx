import type { ReactNode } from 'react';

export default function LibraryRoute(): ReactNode {
  return null;
}
