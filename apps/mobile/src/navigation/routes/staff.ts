import type { RouteTable } from '../route';

export const staffRoutes = {} satisfies RouteTable;
