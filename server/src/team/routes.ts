import type {Area} from '../platform/area';

export const teamArea: Area = {endpoints: []};
