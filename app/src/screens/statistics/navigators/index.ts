import type {AppArea} from 'layouts/area';

export const statistics: AppArea = {stacks: []};
