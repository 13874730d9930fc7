import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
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
  // A getter, so that a launch does not load the library.
  get SheetInput() {
    // Its ref is a TextInput, which the library's types name by its gesture-handler wrapper.
    return BottomSheetTextInput as Display['SheetInput'];
  },
  useFontScale: () => useWindowDimensions().fontScale,
};
