import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FirstInvoiceQuestion } from '@/components/invoices/FirstInvoiceQuestion';
import { InvoiceForm } from '@/components/invoices/InvoiceForm';
import { Screen } from '@/components/layout/Screen';
import { useCanWrite, useRow } from '@/hooks/core/useStore';

/** By hand, for `?project=`, or for `?certificate=` of the active project. */
export default function NewInvoiceRoute(): ReactNode {
  const params = useLocalSearchParams<{ project?: string; certificate?: string }>();
  const certificate = useRow('certificates', params.certificate);
  const project = useRow('projects', certificate?.project_id ?? params.project);
  const writes = useCanWrite('invoices');
  if (!writes || (params.certificate && !certificate)) return <Screen title="" state="missing" />;
  return (
    <FirstInvoiceQuestion>
      <InvoiceForm project={project} certificate={certificate} />
    </FirstInvoiceQuestion>
  );
}
