import {defineRoutes} from '../api/route';

export const quoteRoutes = defineRoutes({});
