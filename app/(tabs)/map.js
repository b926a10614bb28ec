export { default } from '../../src/components/map/MapScreen';
