import {defineRoutes} from '../api/route';

export const chatRoutes = defineRoutes({});
