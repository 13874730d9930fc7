import { useMemo } from 'react';

import { useDevice } from '@/context/DeviceContext';
import { useSettings } from '@/context/SettingsContext';
import { placeOf } from '@/rules/almanac';

/** Where the almanac is worked out for, or `null` until a place is chosen. */
export function usePlace() {
  const { lat, lon, district } = useSettings();
  const tz = useDevice().clock.timeZone();
  return useMemo(() => placeOf({ lat, lon, district }, tz), [lat, lon, district, tz]);
}
