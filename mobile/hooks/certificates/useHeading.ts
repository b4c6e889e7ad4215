import type { Certificate } from '@cbq/domain/models/certificate';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/styles/theme';

import { useFormat } from '../core/useFormat';

const TONES = { draft: 'warning', approved: 'success', invoiced: 'primary' } as const;

interface Heading {
  title: string;
  period: string;
  status: { label: string; tone: Tone };
}

export function useHeading({ number, status, period_from, period_to }: Certificate): Heading {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    title: t('certificates.numbered', { number }),
    period: `${format.day(period_from)} – ${format.day(period_to)}`,
    status: { label: t(`certificates.status_${status}`), tone: TONES[status] },
  };
}
