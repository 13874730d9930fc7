import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/ui';
import { LIGHT } from '@/constants/theme';
import { BookProvider } from '@/context/BookContext';
import { DeviceContext } from '@/context/DeviceContext';
import { FontScaleProvider } from '@/context/FontScaleContext';
import { LockProvider } from '@/context/LockContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { TodayProvider } from '@/context/TodayContext';
import { WordsProvider } from '@/context/WordsContext';
import type { Device } from '@/types/device';

import { RepairScreen } from './backup/RepairScreen';
import { DateGate } from './clock/DateGate';
import { Navigator, type NavigatorProps } from './Navigator';
import { UnopenedScreen } from './settings/UnopenedScreen';
import { UpgradeScreen } from './settings/UpgradeScreen';

export interface AppProps extends NavigatorProps {
  device: Device;
}

export function App({ device, ...navigator }: AppProps) {
  return (
    <View style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <FontScaleProvider>
            <WordsProvider>
              <BookProvider
                unopened={(state) => <UnopenedScreen {...state} />}
                upgrading={(state) => <UpgradeScreen {...state} />}
                repairing={(fraction) => <RepairScreen fraction={fraction} />}
              >
                <SettingsProvider>
                  <TodayProvider>
                    <LockProvider>
                      <DateGate>
                        <Navigator {...navigator} />
                      </DateGate>
                    </LockProvider>
                  </TodayProvider>
                </SettingsProvider>
              </BookProvider>
            </WordsProvider>
          </FontScaleProvider>
        </DeviceContext>
      </SafeAreaProvider>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: LIGHT.band } });
