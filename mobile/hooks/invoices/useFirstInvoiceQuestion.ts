import { operatorGaps, sellerGaps } from '@cbq/domain/invoices/missing';
import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';

import { useActor, useCanWrite, useRow } from '../core/useStore';

const ASKED = 'invoice-details-asked';

type Topic = 'operator' | 'seller';

/** What to ask this user now, of the details that an e-invoice needs and they can give. Each device asks once. */
export function useFirstInvoiceQuestion(): { topic: Topic | 'loading' | undefined; next: () => void } {
  const { shelf } = useWorkspace();
  const { company_id, member_id } = useActor();
  const operator = useRow('members', member_id);
  const seller = useRow('companies', company_id);
  const editsSeller = useCanWrite('companies');
  const [topics, setTopics] = useState<Topic[]>(() => [
    ...(operator && operatorGaps(operator).length > 0 ? (['operator'] as const) : []),
    ...(seller && editsSeller && sellerGaps(seller).length > 0 ? (['seller'] as const) : []),
  ]);
  const [asked, setAsked] = useState<boolean>();
  useEffect(() => void shelf.get<boolean>(ASKED).then((value) => setAsked(!!value)), [shelf]);

  const next = (): void => {
    if (topics.length === 1) void shelf.set(ASKED, true);
    setTopics(topics.slice(1));
  };
  if (asked || topics.length === 0) return { topic: undefined, next };
  return { topic: asked === undefined ? 'loading' : topics[0], next };
}
