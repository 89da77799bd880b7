export const verificationsRoutes = [];
