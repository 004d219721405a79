import {defineRoutes} from '../api/route';

export const applicationRoutes = defineRoutes({});
