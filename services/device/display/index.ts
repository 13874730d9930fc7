import { Platform, useWindowDimensions } from 'react-native';

import type { Display } from '@/types/device/display';

import { AndroidDatePicker } from './AndroidDatePicker';
import { Camera } from './Camera';
import { IosDatePicker } from './IosDatePicker';
import { Scanner } from './Scanner';

export const display: Display = {
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  Scanner,
  Camera,
  useFontScale: () => useWindowDimensions().fontScale,
};
