import { registerRootComponent } from 'expo';
import App from './src/App';
import { createDevice } from './src/device';

const device = createDevice();

registerRootComponent(() => <App device={device} />);
