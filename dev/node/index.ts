import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { HeadlessDevice } from '@/types/device';
import { createStandIns } from '../standIns';
import type { Instant } from '../standIns/clock';
import { createMemoryCard } from '../standIns/memoryCard';
import { createScript } from '../standIns/script';
import { createNodeFiles } from './files';
import { createLoopbackLink } from './peerLink';
import { nodePictures } from './pictures';
import { createRecordingPrinter } from './printer';
import { createNodeStorage } from './storage';

export interface NodeDeviceOptions {
  /** Holds the database and the files. A new temporary folder by default. */
  folder?: string;
  /** Stops the clock at this time, so that it moves only when told to. */
  now?: Instant;
  timeZone?: string;
}

/** A phone for tests and benchmarks: real encrypted SQLite, files and TCP, and the rest scripted. */
export function createNodeDevice({
  folder = mkdtempSync(join(tmpdir(), 'suvadi-')),
  now,
  timeZone,
}: NodeDeviceOptions = {}) {
  const script = createScript({ clockTicks: now === undefined, ...(timeZone && { timeZone }) });
  const files = createNodeFiles(folder, script);
  const device = {
    ...createStandIns(script),
    files,
    lastingFolders: createMemoryCard(files, join(folder, 'card'), script),
    storage: createNodeStorage(join(folder, 'suvadi.db'), script),
    pictures: { ...nodePictures },
    printer: createRecordingPrinter(),
    peerLink: createLoopbackLink(script),
  } satisfies HeadlessDevice;
  if (now !== undefined) device.clock.set(now);
  return { ...device, folder, removeFolder: () => rmSync(folder, { recursive: true, force: true }) };
}

export type NodeDevice = ReturnType<typeof createNodeDevice>;
