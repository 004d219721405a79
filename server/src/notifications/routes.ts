import type {Area} from '../platform/area';

export const notificationArea: Area = {endpoints: []};
