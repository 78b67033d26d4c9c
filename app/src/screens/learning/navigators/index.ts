import type {AppArea} from 'layouts/area';

export const learning: AppArea = {stacks: []};
