import {mountWebApp} from '../src/mountWebApp';
import {createBrowserServices} from '../src/services/browser';
import {createDevPushService} from './support/devPushService';

const services = createBrowserServices();
const localPush = createDevPushService(services.push);

// In the browser's console: localPush.emitMessage(), or localPush.emitOpen({path: '/stock'}).
Object.assign(window, {localPush});

mountWebApp({...services, push: localPush});
