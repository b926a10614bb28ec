export { default } from '../../src/components/categories/CategoriesScreen';
