import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryResults } from '@/hooks/library/useLibraryResults';

import { Banner } from '../ui/Banner';

/** Says when the results are not simply the items that match. */
export function SearchNote({ results }: { results: LibraryResults }): ReactNode {
  const { t } = useTranslation();
  const { progress, complete, listed } = results;
  if (progress < 1)
    return <Banner message={t('library.indexing', { percent: Math.round(progress * 100) })} />;
  const nearest = !complete && listed.length > 0;
  return nearest && <Banner tone="warning" message={t('library.nearest')} />;
}
