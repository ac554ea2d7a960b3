import type { RouteTable } from '../route';

export const islamicRoutes = {} satisfies RouteTable;
