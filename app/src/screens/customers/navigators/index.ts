import type {AppArea} from 'layouts/area';

export const customers: AppArea = {stacks: []};
