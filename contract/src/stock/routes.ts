import {defineRoutes} from '../api/route';

export const stockRoutes = defineRoutes({});
