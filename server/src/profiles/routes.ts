import type {Area} from '../platform/area';

export const profileArea: Area = {endpoints: []};
