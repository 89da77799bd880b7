import { useWindowDimensions } from 'react-native';
import { useTextScale, widths } from '../theme';

export const useIsWide = () => useWindowDimensions().width / useTextScale() >= widths.desktop;
