import type {Area} from '../area';

export const announcements: Area = {routes() {}};
