import type { Reader } from './db/types';

/** True once a new version has been downloaded. Being offline, like any other failure, is no news. */
export const downloadUpdate = ({ device }: Reader) => device.updates.download().catch(() => false);
