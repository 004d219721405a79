import {Readable} from 'node:stream';
import {getCalendarDate, type Language} from '@seamlane/contract';
import type {OrderFilters} from '@seamlane/contract/orders';
import {XLSX_MEDIA_TYPE} from '@seamlane/contract/stock-sheets';
import type {OfficeActor} from '../platform/auth/actor';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import type {Download} from '../platform/http/download';
import type {Task} from '../platform/tasks/taskRunner';
import type {OrderWorkbookInput} from './buildWorkbook';
import {selectOfficeOrders} from './officeQueries';

const MAX_EXPORTED_ORDERS = 10_000;

const buildWorkbookTask: Task<OrderWorkbookInput, Uint8Array> = {
  script: 'orders/buildWorkbook',
  timeoutMs: 60_000,
  maxProcesses: 1,
};

export async function exportOrders(
  {database, tasks, clock, settings}: Context,
  {userId}: OfficeActor,
  {language, ...filters}: OrderFilters & {language: Language},
): Promise<Download> {
  const orders = await selectOfficeOrders(database, filters, {
    userId,
    limit: MAX_EXPORTED_ORDERS + 1,
    now: clock.now(),
  });
  if (orders.length > MAX_EXPORTED_ORDERS) {
    throw new ApiError('order_export_too_large', {maximum: MAX_EXPORTED_ORDERS});
  }
  return {
    fileName: `orders-${getCalendarDate(clock.now(), settings.OFFICE_TIME_ZONE)}.xlsx`,
    mediaType: XLSX_MEDIA_TYPE,
    content: Readable.from([await tasks.run(buildWorkbookTask, {orders, language})]),
  };
}
