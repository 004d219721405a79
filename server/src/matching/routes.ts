import type {Area} from '../platform/area';

export const matchingArea: Area = {endpoints: []};
