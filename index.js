import {registerPhoneApp} from './src/registerPhoneApp';
import {createPhoneServices} from './src/services/phone';

registerPhoneApp(createPhoneServices());
