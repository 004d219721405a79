import type {Area} from '../platform/area';

export const stockSheetArea: Area = {endpoints: []};
