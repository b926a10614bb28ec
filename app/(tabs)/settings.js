export { default } from '../../src/components/settings/SettingsScreen';
