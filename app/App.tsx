import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONTS, TapShield } from '@/components/ui';
import { FONT_FILES } from '@/constants/fonts';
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
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONTS });
  const ready = fontsLoaded || fontError !== null;
  return (
    <View style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <FontScaleProvider>
            <WordsProvider>
              <BookProvider
                unopened={(state) => ready && <UnopenedScreen {...state} />}
                upgrading={(state) => ready && <UpgradeScreen {...state} />}
                repairing={(fraction) => ready && <RepairScreen fraction={fraction} />}
              >
                <SettingsProvider>
                  <TodayProvider>
                    {ready && (
                      <LockProvider>
                        <DateGate>
                          <Navigator {...navigator} />
                        </DateGate>
                      </LockProvider>
                    )}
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
