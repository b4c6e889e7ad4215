import type { Place } from '@cbq/domain/boq/operations';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/core/useBackButton';
import { useIsWide } from '@/hooks/core/useIsWide';
import { useStableCallback } from '@/hooks/core/useStableCallback';
import { useBasket } from '@/hooks/picker/useBasket';
import { layout, palette } from '@/styles/theme';

import { IconButton } from '../buttons/IconButton';
import { Overlay } from '../dialogs/Overlay';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { PickerBody } from './PickerBody';
import { TargetBar } from './TargetBar';

interface LibraryPickerProps {
  boqId: string;
  /** Where the items will land. Without it, the basket's earlier target or the end of the bill. */
  target?: Place;
  onClose: () => void;
  /** The new rows, in order. */
  onInserted: (ids: string[]) => void;
}

/** Covers the screen on a phone. On a wide window it is a column, to be put in a row beside the bill. */
export function LibraryPicker({ boqId, target, onClose, onInserted }: LibraryPickerProps): ReactNode {
  const { t } = useTranslation();
  const basket = useBasket(boqId);
  const { top, bottom, left, right } = useSafeAreaInsets();
  useBackButton(onClose);
  const aim = useStableCallback(() => target && basket.change({ target: { place: target } }));
  useEffect(() => void aim(), [aim, target?.parent_id, target?.after_id]);

  const content = (
    <>
      <View style={[layout.row, styles.head]}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <TargetBar
          boqId={boqId}
          categorised
          target={basket.target}
          onChange={(to) => basket.change({ target: to })}
        />
      </View>
      <PickerBody {...{ boqId, basket, onInserted, onClose }} />
    </>
  );

  if (useIsWide()) return <View style={styles.column}>{content}</View>;
  return (
    <Overlay label={t('library.search')} onClose={onClose}>
      <AboveKeyboard spare={bottom} style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View style={[layout.fill, { paddingBottom: bottom }]}>{content}</View>
      </AboveKeyboard>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: 56, borderBottomWidth: 1, borderColor: palette.border },
  column: { width: 400, borderLeftWidth: 1, borderColor: palette.border },
});
