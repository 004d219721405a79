import {defineRoutes} from '../api/route';

export const sampleRoutes = defineRoutes({});
