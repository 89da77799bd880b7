export const consultationsRoutes = [];
