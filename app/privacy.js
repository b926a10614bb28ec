export { default } from '../src/components/settings/PrivacyScreen';
