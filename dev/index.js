import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';

// Each module imports packages that load on its own platform only.
const { createServices } =
  Platform.OS === 'web'
    ? require('./services/browserServices')
    : require('./services/phoneServices');

const services = createServices();

registerRootComponent(() => <App services={services} />);
