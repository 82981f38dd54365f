import type { ComponentType, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Ports } from '../config/portTypes.ts';
import { PortsContext, useTickingClock } from '../hooks/index.ts';
import { FeaturesContext } from '../navigation/index.ts';
import { ThemeProvider, useColors, useScheme } from '../theme/index.ts';
import { features } from './features.ts';
import { Launch } from './Launch.tsx';

function RootView(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().page }}>
      <StatusBar barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Launch />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function createApp(ports: Ports): ComponentType {
  return function App() {
    useTickingClock();
    return (
      <PortsContext value={ports}>
        <FeaturesContext value={features}>
          <ThemeProvider>
            <RootView />
          </ThemeProvider>
        </FeaturesContext>
      </PortsContext>
    );
  };
}
