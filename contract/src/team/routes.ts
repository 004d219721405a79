import {defineRoutes} from '../api/route';

export const teamRoutes = defineRoutes({});
