export const useVideoPlayer = jest.fn();
