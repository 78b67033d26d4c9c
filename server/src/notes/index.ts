import type {Area} from '../area';

export const notes: Area = {routes() {}};
