import type {AppArea} from 'layouts/area';

export const reports: AppArea = {stacks: []};
