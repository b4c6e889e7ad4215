import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreviewState } from '@/hooks/sheets/useImportPreview';

import { Banner } from '../ui/Banner';

/** Why the file was not read. Trying again helps only when the file was not to blame. */
export function PreviewFailure({ preview: { failure, change } }: { preview: ImportPreviewState }): ReactNode {
  const { t } = useTranslation();
  if (!failure) return null;
  const retry = { label: t('common.retry'), onPress: () => change({}) };
  return <Banner tone="danger" message={failure.message} action={failure.passing ? retry : undefined} />;
}
