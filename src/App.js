import { ExpoRoot } from 'expo-router';
import AppFrame from './components/frame/AppFrame';

const routes = require.context('../app');

export default function App({ device }) {
  return (
    <AppFrame device={device}>
      <ExpoRoot context={routes} />
    </AppFrame>
  );
}
