import {mountWebApp} from '../src/mountWebApp';
import {createBrowserServices} from '../src/services/browser';
import {createLocalPushService} from './support/localPushService';

const services = createBrowserServices();
const localPush = createLocalPushService();

// The server's own pushes still arrive, beside the test events.
services.push.onMessage(localPush.emitMessage);
services.push.onOpen(localPush.emitOpen);
void services.push.register();

// In the browser's console: localPush.emitMessage(), or localPush.emitOpen({path: '/stock'}).
Object.assign(window, {localPush});

mountWebApp({...services, push: localPush});
