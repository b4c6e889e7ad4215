import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSampleProject } from '@/hooks/library/useSampleProject';

import { PushButton } from '../buttons/PushButton';

export function SampleProjectButton(): ReactNode {
  const { t } = useTranslation();
  const create = useSampleProject();
  return <PushButton label={t('library.openSample')} icon="home-work" variant="tinted" onPress={create} />;
}
