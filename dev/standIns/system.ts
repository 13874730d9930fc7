import type { Network } from '@/types/device/peerLink';
import type { Handoff, Locator, Position } from '@/types/device/system';
import type { Updates } from '@/types/device/updates';
import type { Script } from './script';

const CHENNAI: Position = { lat: 13.0827, lon: 80.2707 };

export const createLocator = (script: Script): Locator => ({
  async getPosition() {
    const { location } = script.get();
    return location === 'chennai' ? CHENNAI : location;
  },
});

export const createNetwork = (script: Script, address: string): Network => ({
  wifiAddress: async () => (script.get().wifi === null || script.get().hotspot ? null : address),
  needsPermission: () => script.get().hasLocalNetworkSetting,
});

export function createHandoff(script: Script): Handoff {
  const record = async (job: keyof Handoff, text: string) =>
    script.set({ handedOff: [...script.get().handedOff, { job, text }] });
  return {
    dial: (phone) => record('dial', phone),
    shareText: (message) => record('shareText', message),
    openSettings: () => record('openSettings', ''),
    get openAlarmSettings() {
      return script.get().hasAlarmSetting ? () => record('openAlarmSettings', '') : undefined;
    },
  };
}

export const createUpdates = (script: Script): Updates => ({
  async download() {
    if (script.get().update === 'failing') throw new Error('The update could not be downloaded');
    return script.get().update === 'ready';
  },
  restart: async () => script.set({ update: 'none', restarts: script.get().restarts + 1 }),
});
