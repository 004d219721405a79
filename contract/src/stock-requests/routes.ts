import {defineRoutes} from '../api/route';

export const stockRequestRoutes = defineRoutes({});
