import type { ReactNode } from 'react';

export default function CertificatesTab(): ReactNode {
  return null;
}
