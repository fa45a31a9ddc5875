import { useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { Toasts } from './components/Toasts';
import { Launch } from './navigation/Launch';
import { ServicesContext } from './providers/services';
import { TapShieldProvider } from './providers/TapShieldProvider';
import { TodayProvider } from './providers/TodayProvider';
import { createStore } from './store/store';
import { IsDarkContext } from './theme';
import type { Services } from './types/services';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  const isDark = useColorScheme() === 'dark';
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <IsDarkContext value={isDark}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <Surroundings>
            <Launch />
            <Toasts />
          </Surroundings>
        </IsDarkContext>
      </StoreProvider>
    </ServicesContext>
  );
}

/** What every screen and dialog needs: gestures, safe areas, the keyboard, taps and the date. */
function Surroundings({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TapShieldProvider>
            <TodayProvider>{children}</TodayProvider>
          </TapShieldProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
