import type { RouteTable } from '../route';

export const moneyRoutes = {} satisfies RouteTable;
