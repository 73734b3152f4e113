export { NativeModal as StackableModal } from './native-modal';
