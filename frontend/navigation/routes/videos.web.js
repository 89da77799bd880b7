// Only phones download videos.
export const videosRoutes = [];
