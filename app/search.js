export { default } from '../src/components/search/SearchScreen';
