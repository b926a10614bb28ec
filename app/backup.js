export { default } from '../src/components/backup/BackupScreen';
