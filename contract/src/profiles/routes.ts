import {defineRoutes} from '../api/route';

export const profileRoutes = defineRoutes({});
