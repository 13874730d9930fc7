import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'locales/phone', 'plugins'];
const NO_UPDATES = { SUVADI_UPDATES_URL: '', SUVADI_UPDATES_CERTIFICATE: '' };

/** Writes the Android and iOS projects in a temporary folder, and returns a reader of their files. */
export function prebuild(settings: Record<string, string> = {}, extraFiles: Record<string, string> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'suvadi-prebuild-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  for (const input of INPUTS) cpSync(input, join(folder, input), { recursive: true });
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(join(folder, name), text);
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');

  execFileSync(process.execPath, [resolve('scripts/expo.mjs'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, ...NO_UPDATES, ...settings },
    stdio: 'pipe',
  });
  return (path: string) => readFileSync(join(folder, path), 'utf8');
}
