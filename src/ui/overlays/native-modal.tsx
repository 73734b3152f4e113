import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

export function NativeModal(props: ModalProps): ReactNode {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />;
}
