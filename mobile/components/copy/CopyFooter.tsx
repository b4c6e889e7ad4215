import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CopyRows } from '@/hooks/copy/useCopyRows';
import { useFormat } from '@/hooks/core/useFormat';
import { layout } from '@/styles/theme';

import { Chip } from '../buttons/Chip';
import { PushButton } from '../buttons/PushButton';
import { TargetBar } from '../picker/TargetBar';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

interface CopyFooterProps {
  boqId: string;
  copy: CopyRows;
  onInsert: () => void;
}

export function CopyFooter({ boqId, copy, onInsert }: CopyFooterProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { withPrices, setWithPrices } = copy;
  return (
    <View>
      {!!copy.problem && <Banner tone="danger" message={copy.problem} />}
      {copy.mayPrice ? (
        <View style={layout.row}>
          <Chip label={t('sheets.withPrices')} selected={withPrices} onPress={() => setWithPrices(true)} />
          <Chip
            label={t('sheets.withoutPrices')}
            selected={!withPrices}
            onPress={() => setWithPrices(false)}
          />
        </View>
      ) : (
        <Banner message={t('sheets.noCopiedPrices')} />
      )}
      <View style={layout.row}>
        <TargetBar boqId={boqId} target={copy.target} onChange={copy.setTarget} />
      </View>
      <View style={layout.row}>
        <AppText bold style={layout.fill}>
          {t('sheets.items', { count: copy.itemCount })}
          {withPrices && ` · ${format.euro(copy.sum)}`}
        </AppText>
        <PushButton
          variant="add"
          label={t('picker.insert')}
          disabled={copy.chosen.length === 0}
          onPress={onInsert}
          style={styles.insert}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ insert: { minWidth: 96 } });
