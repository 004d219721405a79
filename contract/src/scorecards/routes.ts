import {defineRoutes} from '../api/route';

export const scorecardRoutes = defineRoutes({});
