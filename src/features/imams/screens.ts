export { ImamEditorScreen } from './editor/editor-screen';
export { ImamsScreen } from './imams-screen';
