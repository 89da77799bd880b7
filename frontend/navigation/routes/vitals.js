export const vitalsRoutes = [];
