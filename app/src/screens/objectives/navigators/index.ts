import type {AppArea} from 'layouts/area';

export const objectives: AppArea = {stacks: []};
