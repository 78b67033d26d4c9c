import type {AppArea} from 'layouts/area';

export const rules: AppArea = {stacks: []};
