import {defineRoutes} from '../api/route';

export const techPackRoutes = defineRoutes({});
