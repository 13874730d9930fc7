// An update as plain files, in version 1 of the Expo Updates protocol.
import { createHash, randomUUID, sign, type KeyLike } from 'node:crypto';

export interface Update {
  /** The address that the app was built with. */
  url: string;
  platform: string;
  runtimeVersion: string;
  bundle: Buffer;
  assets: { bytes: Buffer; ext: string }[];
}

/** The web server names it in the manifest's Content-Type. */
const BOUNDARY = 'suvadi-update';

/** Each file's content by its path. The manifest comes last, after everything that it names. */
export function updateFiles({ url, platform, runtimeVersion, bundle, assets }: Update, privateKey: KeyLike) {
  const files = new Map<string, Buffer | string>();

  function asset(bytes: Buffer, ext: string, contentType = 'application/octet-stream') {
    // The app looks its fonts and pictures up by MD5.
    const key = createHash('md5').update(bytes).digest('hex');
    const hash = createHash('sha256').update(bytes).digest('base64url');
    files.set(`assets/${key}`, bytes);
    return { key, hash, contentType, fileExtension: `.${ext}`, url: new URL(`assets/${key}`, url).href };
  }

  const manifest = JSON.stringify({
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    runtimeVersion,
    launchAsset: asset(bundle, 'bundle', 'application/javascript'),
    assets: assets.map(({ bytes, ext }) => asset(bytes, ext)),
    metadata: {},
    extra: {},
  });
  const signature = sign('sha256', Buffer.from(manifest), privateKey).toString('base64');
  const lines = [
    `--${BOUNDARY}`,
    'content-disposition: form-data; name="manifest"',
    'content-type: application/json',
    `expo-signature: sig="${signature}", keyid="main"`,
    '',
    manifest,
    `--${BOUNDARY}--`,
    '',
  ];
  return files.set(`${platform}/${runtimeVersion}`, lines.join('\r\n'));
}
