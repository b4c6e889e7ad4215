import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useOpenProject } from '@/hooks/core/useScopeState';
import { useRow } from '@/hooks/core/useStore';

export default function ProjectLayout(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const state = useOpenProject(projectId);
  const title = useRow('projects', projectId)?.name ?? '';
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (state === 'ready' ? children : <Screen title={title} state={state} />)}
    />
  );
}
