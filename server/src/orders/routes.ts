import type {Area} from '../platform/area';

export const orderArea: Area = {endpoints: []};
