import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';

export default function UnknownRoute(): ReactNode {
  return <Screen title={useTranslation().t('common.appName')} state="missing" />;
}
