import {DevSettings} from 'react-native';
import {registerPhoneApp} from '../src/registerPhoneApp';
import {createPhoneServices} from '../src/services/phone';
import {createDevPushService} from './support/devPushService';

const services = createPhoneServices();
const localPush = createDevPushService(services.push);

DevSettings.addMenuItem('Receive a test push', () => localPush.emitMessage());
DevSettings.addMenuItem('Open a test push', () => localPush.emitOpen());

registerPhoneApp({...services, push: localPush});
