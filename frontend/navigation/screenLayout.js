import { useIsFocused } from '@react-navigation/native';
import { ScreenLayer } from '../components/taps/Layer';

function Focusable({ children }) {
  return <ScreenLayer focused={useIsFocused()}>{children}</ScreenLayer>;
}

export const screenLayout = ({ children }) => <Focusable>{children}</Focusable>;
