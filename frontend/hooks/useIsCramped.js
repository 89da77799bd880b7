import { useWindowDimensions } from 'react-native';
import { useTextScale, widths } from '../theme';

// Large text on a narrow screen: a line holds a word or two, so decoration has to give way.
export const useIsCramped = () => useWindowDimensions().width / useTextScale() < widths.cramped;
