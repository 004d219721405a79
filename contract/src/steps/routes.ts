import {defineRoutes} from '../api/route';

export const stepRoutes = defineRoutes({});
