import {defineRoutes} from '../api/route';

export const stockSheetRoutes = defineRoutes({
  exportStock: {
    method: 'GET',
    path: '/stock/export',
    summary: 'Download the stock as a workbook that can be edited and imported again',
    permission: 'stock.read',
    response: 'binary',
  },
});
