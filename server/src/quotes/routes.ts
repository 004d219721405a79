import type {Area} from '../platform/area';

export const quoteArea: Area = {endpoints: []};
