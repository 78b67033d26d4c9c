import type {Area} from '../area';

export const approvals: Area = {routes() {}};
