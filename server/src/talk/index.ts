import type {Area} from '../area';

export const talk: Area = {routes() {}};
