import type {Area} from '../platform/area';

export const techPackArea: Area = {endpoints: []};
