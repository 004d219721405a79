import {defineRoutes} from '../api/route';

export const attentionRoutes = defineRoutes({});
