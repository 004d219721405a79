import {defineRoutes} from '../api/route';

export const orderRoutes = defineRoutes({});
