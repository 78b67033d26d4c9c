import type {Area} from '../area';

export const home: Area = {routes() {}};
