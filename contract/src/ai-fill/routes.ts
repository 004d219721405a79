import {defineRoutes} from '../api/route';

export const aiFillRoutes = defineRoutes({});
