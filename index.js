import 'intl-pluralrules';
import 'react-native-get-random-values';
import {SENTRY_DSN, SERVER_URL} from '@env';
import {AppRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {App} from './App';
import {createPhoneServices} from './src/services/phone';

if (!SERVER_URL) {
  throw new Error('SERVER_URL was not set when the app was built. See .env.example.');
}

const services = createPhoneServices(SERVER_URL.replace(/\/$/, ''), SENTRY_DSN);

AppRegistry.registerComponent('Seamlane', () => () => (
  <App services={services} Frame={GestureHandlerRootView} />
));
