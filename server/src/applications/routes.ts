import type {Area} from '../platform/area';

export const applicationArea: Area = {endpoints: []};
