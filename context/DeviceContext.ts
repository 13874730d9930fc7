import type { Device } from '@/types/device';

import { requiredContext } from './required';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
