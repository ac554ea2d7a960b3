import type { RouteTable } from '../route';

export const admissionRoutes = {} satisfies RouteTable;
