import type {Area} from '../platform/area';

export const sampleArea: Area = {endpoints: []};
