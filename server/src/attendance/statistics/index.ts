import type {Area} from '../../area';

export const statistics: Area = {routes() {}};
