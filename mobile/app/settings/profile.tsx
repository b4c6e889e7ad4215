import type { ReactNode } from 'react';

import { ProfileForm } from '@/components/team/ProfileForm';

export default function ProfileRoute(): ReactNode {
  return <ProfileForm />;
}
