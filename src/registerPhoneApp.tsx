import 'intl-pluralrules';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {App} from '../App';
import type {Services} from '../models/services';

/** An entry point imports this module before the services, because it installs the polyfills. */
export function registerPhoneApp(services: Services): void {
  AppRegistry.registerComponent('Seamlane', () => () => (
    <App services={services} Frame={GestureHandlerRootView} />
  ));
}
