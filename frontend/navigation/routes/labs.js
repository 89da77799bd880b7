export const labsRoutes = [];
