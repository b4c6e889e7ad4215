import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bid } from '@/hooks/tenders/useComparison';
import { useOfferImport } from '@/hooks/tenders/useOfferImport';
import { layout } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { PushButton } from '../buttons/PushButton';
import { Banner } from '../ui/Banner';
import { OfferImportReport } from './OfferImportReport';

export function OfferImporter({ tenderId, bid }: { tenderId: string; bid: Bid }): ReactNode {
  const { t } = useTranslation();
  const { busy, failure, result, pick, retryWith, dismiss } = useOfferImport(tenderId, bid);
  return (
    <>
      <PushButton
        label={t('tenders.import')}
        icon="upload-file"
        variant="tinted"
        busy={busy}
        onPress={pick}
      />
      {failure?.code === 'ambiguous_figure' ? (
        <>
          <Banner tone="warning" message={failure.message} />
          <View style={layout.wrap}>
            <Chip label={t('tenders.markComma')} onPress={() => retryWith(',')} />
            <Chip label={t('tenders.markPoint')} onPress={() => retryWith('.')} />
          </View>
        </>
      ) : (
        failure && <Banner tone="danger" message={failure.message} />
      )}
      {result && <OfferImportReport result={result} onClose={dismiss} />}
    </>
  );
}
