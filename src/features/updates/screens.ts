export { UpdateScreen } from './update-screen';
export { UpdatesScreen } from './updates-screen';
