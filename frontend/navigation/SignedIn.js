import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useSessionServices } from '../modules/accounts/hooks/useSessionServices';
import { queryClient } from '../services/queries';
import { paperTheme } from '../theme/libraryThemes';
import { RootStack } from './RootStack';

function Services({ children }) {
  return useSessionServices() ? children : null;
}

export default function SignedIn() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider theme={paperTheme}>
          <Services>
            <RootStack />
          </Services>
          <ConfirmDialog />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
