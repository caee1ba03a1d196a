import {AppRegistry} from 'react-native';

import {createNativePlatform} from '~native';

import {name as appName} from './app.json';
import App from './src/App';

const platform = createNativePlatform();

const NativeApp = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => NativeApp);
