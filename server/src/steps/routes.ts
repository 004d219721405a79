import type {Area} from '../platform/area';

export const stepArea: Area = {endpoints: []};
