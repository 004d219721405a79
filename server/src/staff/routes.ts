import type {Area} from '../platform/area';

export const staffArea: Area = {endpoints: []};
