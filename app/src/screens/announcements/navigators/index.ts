import type {AppArea} from 'layouts/area';

export const announcements: AppArea = {stacks: []};
