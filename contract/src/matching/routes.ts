import {defineRoutes} from '../api/route';

export const matchingRoutes = defineRoutes({});
