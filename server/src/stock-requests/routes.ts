import type {Area} from '../platform/area';

export const stockRequestArea: Area = {endpoints: []};
