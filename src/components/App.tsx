import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from '../hooks/useServices';
import type { Dependencies } from '../services/dependencies';
import { createServices } from '../services/services';
import { Block } from './common/Block';
import { DoubleTapGuard } from './common/DoubleTapGuard';
import { KeyboardProvider } from './common/keyboardViews';
import { RootNavigator } from './RootNavigator';
import { IsDarkContext, MAX_CONTENT_WIDTH } from './theme';

export function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  const [services] = useState(() => createServices(dependencies));
  return (
    <ServicesContext value={services}>
      <IsDarkContext value={useColorScheme() === 'dark'}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <Block tone="soft" style={styles.window}>
              <DoubleTapGuard>
                <View style={styles.column}>
                  <RootNavigator />
                </View>
              </DoubleTapGuard>
            </Block>
          </KeyboardProvider>
        </SafeAreaProvider>
      </IsDarkContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
