export const adminsOnly = { roles: ['admin'] } as const;
