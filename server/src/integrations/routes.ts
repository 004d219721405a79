import {integrationRoutes} from '@seamlane/contract/integrations';
import type {Area} from '../platform/area';
import {defineEndpoint} from '../platform/http/endpoint';
import {createApiKey, listApiKeys, revokeApiKey} from './apiKeyService';
import {listEvents} from './feedService';

export const integrationArea: Area = {
  endpoints: [
    defineEndpoint(integrationRoutes.listApiKeys, (context, {query}) =>
      listApiKeys(context, query),
    ),
    defineEndpoint(integrationRoutes.createApiKey, (context, {actor, body}) =>
      createApiKey(context, actor, body.name),
    ),
    defineEndpoint(integrationRoutes.revokeApiKey, (context, {params}) =>
      revokeApiKey(context, params.keyId),
    ),
    defineEndpoint(integrationRoutes.listEvents, (context, {query}) => listEvents(context, query)),
  ],
};
