import type {Area} from '../platform/area';

export const aiFillArea: Area = {endpoints: []};
