export { default } from '../src/components/viewer/ViewerScreen';
