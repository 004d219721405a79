import type {Area} from '../platform/area';

export const integrationArea: Area = {endpoints: []};
