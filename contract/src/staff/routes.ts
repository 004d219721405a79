import {defineRoutes} from '../api/route';

export const staffRoutes = defineRoutes({});
