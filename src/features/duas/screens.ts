export { DuaCard } from './dua-passage';
export { DuasScreen } from './duas-screen';
export { ReaderScreen } from './reader-screen';
export { SetScreen } from './set-screen';
