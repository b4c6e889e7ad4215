import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { layout, palette, space } from '@/styles/theme';

import { PushButton } from '../buttons/PushButton';
import { Sheet } from '../dialogs/Sheet';
import { FieldFrame, type InputProps } from './FieldFrame';
import { OpenerBox } from './OpenerBox';

export interface SelectBoxProps extends InputProps<string> {
  options: readonly { value: string; label: string }[];
  disabled?: boolean;
}

/** One of a few fixed values, in the system's own picker. */
export function SelectBox({ value, onChange, options, disabled, ...frame }: SelectBoxProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const onWheel = Platform.OS === 'ios';
  const chosen = options.find((option) => option.value === (value ?? ''));
  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      enabled={!disabled}
      mode="dropdown"
      selectedValue={value ?? ''}
      onValueChange={(next) => onChange(next)}
      style={!onWheel && styles.picker}
    >
      {/* Without it, a picker shows its first option as chosen, and that one cannot be picked. */}
      {!chosen && <Picker.Item value={value ?? ''} label={t('common.choose')} />}
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!onWheel) {
    return (
      <FieldFrame {...frame}>
        <View style={[layout.field, styles.box, !!frame.error && layout.invalid]}>{picker}</View>
      </FieldFrame>
    );
  }
  // On iOS the picker is a tall wheel, which belongs in a sheet.
  const close = (): void => setOpen(false);
  return (
    <>
      <OpenerBox
        {...frame}
        disabled={disabled}
        text={chosen?.label}
        icon="expand-more"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={frame.label}
          onClose={close}
          footer={<PushButton label={t('common.done')} onPress={close} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: Platform.OS === 'web' ? space.sm : 0 },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    borderWidth: 0,
    fontSize: 16,
    color: palette.text,
    backgroundColor: palette.clear,
  },
});
