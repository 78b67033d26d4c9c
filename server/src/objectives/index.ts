import type {Area} from '../area';

export const objectives: Area = {routes() {}};
