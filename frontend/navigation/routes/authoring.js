export const authoringRoutes = [];
