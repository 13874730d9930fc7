// Gives Jest's Android and iOS projects the native halves of our libraries. Their JavaScript halves run for real.
// Each fake follows the library's Kotlin, Java or Swift source; none has been compared with a phone.
import { rmSync } from 'node:fs';
import { afterAll, jest } from '@jest/globals';
import { NativeModules } from 'react-native';

import * as dialogs from './dialogs';
import { FileSystem, sandbox } from './fileSystem';
import { RNCNetInfo, TcpSockets } from './network';
import * as notifications from './notifications';
import { ExpoImageManipulator } from './pictures';
import * as security from './security';
import { ExpoSQLite } from './sqlite';

const fakes: Record<string, object | null> = {
  ...dialogs,
  ...notifications,
  ...security,
  FileSystem,
  ExpoImageManipulator,
  ExpoSQLite,
  ExpoGo: null,
  ExpoUpdates: { isEnabled: false, addListener() {} },
};

const expo = jest.requireMock<{ requireNativeModule(name: string): unknown }>('expo-modules-core');
const { requireNativeModule: presetModule } = expo;
expo.requireNativeModule = (name) => (name in fakes ? fakes[name] : presetModule(name));

const initialWindowMetrics = {
  frame: { x: 0, y: 0, width: 360, height: 780 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};
const RNCSafeAreaContext = { getConstants: () => ({ initialWindowMetrics }) };
const pickers = { RNCDatePicker: {}, RNCTimePicker: {}, RNCMaterialDatePicker: {}, RNCMaterialTimePicker: {} };
for (const [name, value] of Object.entries({ ...pickers, RNCSafeAreaContext, RNCNetInfo, TcpSockets })) {
  Object.defineProperty(NativeModules, name, { value });
}

afterAll(() => rmSync(sandbox, { recursive: true, force: true }));
