import type {Area} from '../platform/area';

export const scorecardArea: Area = {endpoints: []};
