import { createHash, generateKeyPairSync, verify } from 'node:crypto';

import { updateFiles } from './updateFiles';

test('the manifest is a signed part that names each file by its hash', async () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const folder = 'https://localhost/suvadi/';
  const content = { bundle: Buffer.from('code'), assets: [{ bytes: Buffer.from('font'), ext: 'ttf' }] };
  const files = updateFiles(
    { url: `${folder}manifest`, platform: 'ios', runtimeVersion: 'abc', ...content },
    privateKey,
  );

  const body = files.get('ios/abc');
  const headers = { 'content-type': 'multipart/form-data; boundary=suvadi-update' };
  const text = (await new Response(body, { headers }).formData()).get('manifest');
  const signature = Buffer.from(/sig="(.+?)"/.exec(body)[1], 'base64');
  expect(verify('sha256', Buffer.from(text), publicKey, signature)).toBe(true);

  const { runtimeVersion, launchAsset, assets } = JSON.parse(text);
  const named = [launchAsset, ...assets];
  const served = named.map(({ url }) => files.get(url.replace(folder, '')));
  expect([runtimeVersion, ...served.map(String)]).toEqual(['abc', 'code', 'font']);
  expect(named.map(({ hash }) => hash)).toEqual(
    served.map((bytes) => createHash('sha256').update(bytes).digest('base64url')),
  );
});
