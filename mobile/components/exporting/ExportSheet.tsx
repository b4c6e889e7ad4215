import { isUnpriced } from '@cbq/domain/boq/outline';
import type { Boq } from '@cbq/domain/models';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutline } from '@/hooks/boq/useOutline';
import { useFormat } from '@/hooks/core/useFormat';
import { useShareDownload } from '@/hooks/core/useShareDownload';
import { useRow } from '@/hooks/core/useStore';

import { ButtonPair } from '../buttons/ButtonPair';
import { TotalLine } from '../data/TotalLine';
import { Sheet } from '../dialogs/Sheet';
import { CheckBox } from '../form/CheckBox';
import { Banner } from '../ui/Banner';

export function ExportSheet({ boq, onClose }: { boq: Boq; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const project = useRow('projects', boq.project_id);
  const { rows, total } = useOutline(boq.id);
  const { busy, failure, share } = useShareDownload({ quiet: true });
  const [withPrices, setWithPrices] = useState(true);
  const unpriced = withPrices ? rows.filter(({ node }) => isUnpriced(node)).length : 0;

  const send = async (): Promise<void> => {
    const name = `${project?.name} - ${boq.title}`;
    const title = withPrices ? name : t('exporting.withoutPricesName', { name });
    if (await share(`/boqs/${boq.id}/export.xlsx?prices=${withPrices}`, title, 'xlsx')) onClose();
  };
  const footer = (
    <ButtonPair
      label={t('exporting.export')}
      icon="ios-share"
      busy={busy}
      onPress={send}
      onCancel={onClose}
    />
  );

  return (
    <Sheet title={t('exporting.title')} onClose={onClose} footer={footer}>
      {withPrices && <TotalLine label={t('common.total')} value={format.euro(total)} />}
      {unpriced > 0 && <Banner tone="warning" message={t('exporting.unpriced', { count: unpriced })} />}
      <CheckBox
        label={t('exporting.withPrices')}
        hint={t(withPrices ? 'exporting.withPricesHint' : 'exporting.withoutPricesHint')}
        value={withPrices}
        onChange={setWithPrices}
      />
      {failure && <Banner tone="danger" message={failure.message} />}
    </Sheet>
  );
}
