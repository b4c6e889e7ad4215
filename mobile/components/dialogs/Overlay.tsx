import { memo, type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';

import { useBackButton } from '@/hooks/core/useBackButton';
import { dropAndroidKeyboard, raiseAndroidKeyboard } from '@/services/device/keyboard';
import { handNoticesDown } from '@/utils/notices';

import { NoticeHost } from '../ui/NoticeHost';

interface OverlayProps extends Pick<ModalProps, 'transparent' | 'visible' | 'onDismiss' | 'children'> {
  label: string;
  /** Back, or Escape. */
  onClose: () => void;
}

/** An iPhone would otherwise turn every overlay upright. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** React Native for Web takes the role from a covered overlay, and leaves its `aria-modal` without one. */
const WEB_ROLE = Platform.select<object>({ web: { accessibilityRole: 'dialog' } });

/** The notices of the screen beneath would be hidden. */
const OwnNotices = memo(function OwnNotices(): ReactNode {
  useEffect(() => handNoticesDown(), []);
  return <NoticeHost />;
});

/** A native window over the whole screen, bars included. Every sheet and covering screen is one. */
export function Overlay({ label, onClose, children, ...modal }: OverlayProps): ReactNode {
  useLayoutEffect(() => dropAndroidKeyboard(), []);
  // On Android the modal hears the button itself.
  useBackButton(Platform.OS === 'web' && modal.visible !== false && onClose);
  return (
    <Modal
      {...modal}
      {...WEB_ROLE}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onShow={raiseAndroidKeyboard}
      onRequestClose={onClose}
    >
      {children}
      <OwnNotices />
    </Modal>
  );
}
