import {fileRoutes} from '@seamlane/contract/files';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {defineScheduledJob} from '../platform/jobs/jobs';
import {deleteUnlinkedFiles, downloadFile, storeUpload} from './service';

export const fileArea: Area = {
  endpoints: [
    ...[fileRoutes.uploadFile, fileRoutes.uploadOfficeFile].map(route =>
      defineEndpoint(route, (context, {actor, query, upload}) =>
        storeUpload(
          context,
          actor.userId,
          {...upload, name: query.name ?? upload.name},
          query.kind,
        ),
      ),
    ),
    ...[fileRoutes.downloadFile, fileRoutes.downloadOfficeFile].map(route =>
      defineEndpoint(route, (context, {actor, params}) => downloadFile(context, actor, params)),
    ),
  ],
  jobHandlers: [defineScheduledJob('delete_unlinked_files', '30 * * * *', deleteUnlinkedFiles)],
};
