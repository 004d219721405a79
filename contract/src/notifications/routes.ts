import {defineRoutes} from '../api/route';

export const notificationRoutes = defineRoutes({});
