import { useWindowDimensions } from 'react-native';

// Phones apply the system's text size themselves.
export const scalable = (size) => size;

export const useTextScale = () => useWindowDimensions().fontScale;
