export const doctorsRoutes = [];
