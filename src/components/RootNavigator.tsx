import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useStartup } from '../hooks/useStartup';
import type { RouteParameters } from './navigation';
import { AboutScreen } from './screens/AboutScreen';
import { AgeGateScreen } from './screens/AgeGateScreen';
import { EnterDiameterScreen } from './screens/EnterDiameterScreen';
import { HomeScreen } from './screens/HomeScreen';
import { MeasureScreen } from './screens/MeasureScreen';
import { PracticeResultScreen } from './screens/PracticeResultScreen';
import { ResultScreen } from './screens/ResultScreen';
import { SavedResultScreen } from './screens/SavedResultScreen';
import { FONT_ASSETS, useTones } from './theme';

void SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator<RouteParameters>();

/** Makes a browser's Back button work, with no screen name or measurement in its history. */
const LINKING: LinkingOptions<RouteParameters> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** An exit animation would draw the released frame, and a full-screen swipe would take drags. */
const MEASURE_OPTIONS = { animation: 'none', fullScreenGestureEnabled: false } as const;

export function RootNavigator(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { status, confirmAge } = useStartup();
  const { clearSession } = useServices().sessionStore.getState();
  const { background } = useTones().page;
  if (status === 'loading' || !(areFontsLoaded || fontError)) return null;

  return (
    <NavigationContainer
      linking={LINKING}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'age-gate' ? (
          <Stack.Screen name="AgeGate">
            {() => <AgeGateScreen onContinue={confirmAge} />}
          </Stack.Screen>
        ) : (
          <>
            <Stack.Screen name="Home" component={HomeScreen} listeners={{ focus: clearSession }} />
            <Stack.Screen
              name="Measure"
              getComponent={() => MeasureScreen}
              options={MEASURE_OPTIONS}
            />
            <Stack.Screen name="EnterDiameter" component={EnterDiameterScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="PracticeResult" component={PracticeResultScreen} />
            <Stack.Screen name="SavedResult" component={SavedResultScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
