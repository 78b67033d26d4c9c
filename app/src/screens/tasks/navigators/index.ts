import type {AppArea} from 'layouts/area';

export const tasks: AppArea = {stacks: []};
