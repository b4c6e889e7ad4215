import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { elevation, palette, space } from '@/styles/theme';

import { IconButton } from './IconButton';

const SIZE = 56;
/** A list leaves this much room at its end, so that the button hides no row. */
export const ADD_BUTTON_CLEARANCE = SIZE + space.xxxl;

export interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The round button at the bottom right. */
export function AddButton(props: AddButtonProps): ReactNode {
  return <IconButton {...props} icon="add" color={palette.ground} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: SIZE,
    height: SIZE,
    backgroundColor: palette.successDark,
    ...elevation.floating,
  },
});
