// A phone's player keeps its place and buffer while its view is mounted somewhere else.
export const useMovable = (view) => ({ anchor: null, view });
