import type {AppArea} from 'layouts/area';

export const approvals: AppArea = {stacks: []};
