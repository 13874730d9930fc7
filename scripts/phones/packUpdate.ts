// npm run update:pack -- PRIVATE_KEY FOLDER
import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { exportBundles, PLATFORMS, type Platform } from './exportBundles';
import { updateFiles } from './updateFiles';

const EXPORT = 'dist/phones';

function refuse(message: string): never {
  console.error(message);
  process.exit(1);
}

function runtimeVersionOf(platform: Platform): string {
  const command = [require.resolve('expo-updates/bin/cli'), 'runtimeversion:resolve', '--platform', platform];
  return JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8', maxBuffer: Infinity })).runtimeVersion;
}

const [keyPath, folder] = process.argv.slice(2);
const url = process.env.SUVADI_UPDATES_URL;
const certificatePath = process.env.SUVADI_UPDATES_CERTIFICATE;
if (!keyPath || !folder) refuse('Usage: npm run update:pack -- PRIVATE_KEY FOLDER');
if (!url || !certificatePath) refuse('Set SUVADI_UPDATES_URL and SUVADI_UPDATES_CERTIFICATE as for the build.');

const privateKey = createPrivateKey(readFileSync(keyPath));
if (!new X509Certificate(readFileSync(certificatePath)).checkPrivateKey(privateKey)) {
  refuse('This key does not belong to the certificate, so phones would refuse the update.');
}

const exported = exportBundles(EXPORT);
for (const platform of PLATFORMS) {
  const runtimeVersion = runtimeVersionOf(platform);
  const bundle = readFileSync(join(EXPORT, exported[platform].bundle));
  const assets = exported[platform].assets.map(({ path, ext }) => ({ bytes: readFileSync(join(EXPORT, path)), ext }));
  for (const [path, content] of updateFiles({ url, platform, runtimeVersion, bundle, assets }, privateKey)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  console.log(`${platform}: for builds with runtime version ${runtimeVersion}`);
}
