import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Paths are relative to the export's folder. */
export interface Exported {
  bundle: string;
  assets: { path: string; ext: string }[];
}

/** The Hermes compiler has no build for Linux on Arm. */
export const MAKES_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

export function exportBundles(folder: string): Record<Platform, Exported> {
  const options = ['--source-maps', '--output-dir', folder, ...(MAKES_BYTECODE ? [] : ['--no-bytecode'])];
  execFileSync(process.execPath, ['scripts/expo.mjs', 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')).fileMetadata;
}
