import type { ReactNode } from 'react';

import { CertificateList } from '@/components/certificates/CertificateList';

export default function CertificatesTab(): ReactNode {
  return <CertificateList />;
}
