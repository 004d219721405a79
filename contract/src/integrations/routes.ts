import {defineRoutes} from '../api/route';

export const integrationRoutes = defineRoutes({});
