import 'intl-pluralrules';
import 'react-native-get-random-values';
import {SERVER_URL} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {createPhoneServices} from './src/services/phone';

const services = createPhoneServices(SERVER_URL);

AppRegistry.registerComponent('Seamlane', () => () => <App services={services} />);
