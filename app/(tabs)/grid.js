export { default } from '../../src/components/grid/GridScreen';
