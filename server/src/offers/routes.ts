import type {Area} from '../platform/area';

export const offerArea: Area = {endpoints: []};
