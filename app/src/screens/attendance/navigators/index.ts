import type {AppArea} from 'layouts/area';

export const attendance: AppArea = {stacks: []};
