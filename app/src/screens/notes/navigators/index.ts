import type {AppArea} from 'layouts/area';

export const notes: AppArea = {stacks: []};
