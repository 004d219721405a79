import type {Area} from '../platform/area';

export const accountArea: Area = {endpoints: []};
