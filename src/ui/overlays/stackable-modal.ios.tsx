import { createContext, use, type ReactNode } from 'react';
import type { ModalProps } from 'react-native';
import { Portal } from 'react-native-paper';
import { NativeModal } from './native-modal';

const IsInsideModalContext = createContext(false);

/**
 * Only the outermost instance is a native modal; nested ones render into it. If two nested native
 * modals unmount in one commit, UIKit can leave the outer one presented, blocking all touches.
 */
export function StackableModal({ children, ...modalProps }: ModalProps): ReactNode {
  if (use(IsInsideModalContext)) return <Portal>{children}</Portal>;
  return (
    <NativeModal {...modalProps}>
      <IsInsideModalContext value={true}>
        <Portal.Host>{children}</Portal.Host>
      </IsInsideModalContext>
    </NativeModal>
  );
}
