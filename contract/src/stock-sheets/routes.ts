import {defineRoutes} from '../api/route';

export const stockSheetRoutes = defineRoutes({});
