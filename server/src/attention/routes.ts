import type {Area} from '../platform/area';

export const attentionArea: Area = {endpoints: []};
