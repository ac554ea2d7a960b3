import type { RouteTable } from '../route';

export const adminRoutes = {} satisfies RouteTable;
