export { default } from '../src/components/backup/RestoreScreen';
