import type {Area} from '../platform/area';

export const stockArea: Area = {endpoints: []};
