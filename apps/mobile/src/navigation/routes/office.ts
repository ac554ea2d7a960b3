import type { RouteTable } from '../route';

export const officeRoutes = {} satisfies RouteTable;
