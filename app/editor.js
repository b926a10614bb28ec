export { default } from '../src/components/editor/EditorScreen';
