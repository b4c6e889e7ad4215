import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type TabSpec, TabStrip } from '@/components/layout/TabStrip';
import { useCanRead } from '@/hooks/core/useStore';
import { useIsKeeper } from '@/hooks/stock/useIsKeeper';

export default function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const keeper = useIsKeeper();
  const offered: (TabSpec | false)[] = [
    useCanRead('boqs') && { name: 'index', label: t('common.tabProjects'), icon: 'apartment' },
    useCanRead('library-items') && { name: 'library', label: t('common.tabLibrary'), icon: 'menu-book' },
    keeper && { name: 'warehouse', label: t('stock.warehouse'), icon: 'warehouse' },
    keeper && { name: 'materials', label: t('stock.materials'), icon: 'category' },
    { name: 'more', label: t('common.more'), icon: 'more-horiz' },
  ];
  const tabs = offered.filter((tab) => tab !== false);
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabStrip {...bar} tabs={tabs} />} />;
}
