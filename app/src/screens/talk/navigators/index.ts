import type {AppArea} from 'layouts/area';

export const talk: AppArea = {stacks: []};
