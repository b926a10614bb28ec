export { default } from '../../src/components/detail/DetailScreen';
