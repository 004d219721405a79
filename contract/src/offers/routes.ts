import {defineRoutes} from '../api/route';

export const offerRoutes = defineRoutes({});
