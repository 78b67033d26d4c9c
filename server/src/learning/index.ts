import type {Area} from '../area';

export const learning: Area = {routes() {}};
