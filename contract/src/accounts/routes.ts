import {defineRoutes} from '../api/route';

export const accountRoutes = defineRoutes({});
