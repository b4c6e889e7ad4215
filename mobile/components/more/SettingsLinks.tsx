import type { ReactNode } from 'react';

export function SettingsLinks(): ReactNode {
  return null;
}
