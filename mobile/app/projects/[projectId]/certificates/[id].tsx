import type { ReactNode } from 'react';

import { CertificateScreen } from '@/components/certificates/CertificateScreen';
import { WithRow } from '@/components/layout/WithRow';

export default function CertificateRoute(): ReactNode {
  return <WithRow resource="certificates">{(row) => <CertificateScreen row={row} />}</WithRow>;
}
