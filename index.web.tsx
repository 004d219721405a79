import {mountWebApp} from './src/mountWebApp';
import {createBrowserServices} from './src/services/browser';

mountWebApp(createBrowserServices());
