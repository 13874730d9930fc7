import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { renderAsync, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { cacheCopy, ExpoCamera } from '@/dev/native/dialogs';
import { sandbox, uriOf } from '@/dev/native/fileSystem';
import { ExpoImageManipulator, heldNatively } from '@/dev/native/pictures';
import { onAndroid } from '@/dev/native/platform';
import { sidewaysJpeg } from '@/dev/sample/sidewaysJpeg';

import { Camera } from './display/Camera';
import { files } from './files';
import { pictures } from './pictures';

const filesLeft = () =>
  readdirSync(sandbox, { recursive: true, withFileTypes: true }).flatMap((entry) => (entry.isFile() ? entry.name : []));

async function written(bytes) {
  const path = files.pathOf('scratch', 'picked');
  await files.write(path, bytes);
  return path;
}

afterEach(() => jest.restoreAllMocks());

test('resizing a picture leaves no file and no bitmap', async () => {
  const picture = await pictures.open(await written(sidewaysJpeg()));
  const jpeg = await picture.toJpeg({ width: 8, height: 16 }, 0.6);
  picture.release();
  expect([filesLeft(), heldNatively.size]).toEqual([['picked'], 0]);

  const small = await pictures.open(await written(Buffer.from(jpeg, 'base64')));
  expect(small).toMatchObject({ width: 8, height: 16 });
  small.release();
});

test('a file that is no picture opens as nothing', async () => {
  expect([await pictures.open(await written(Buffer.from('Name,Amount'))), heldNatively.size]).toEqual([null, 0]);
});

test('what a crash left with the resizer or the picker goes with the scratch folder', async () => {
  cacheCopy('ImageManipulator', 'receipt');
  if (!onAndroid) {
    const inbox = join(sandbox, 'tmp', 'app.suvadi-Inbox');
    mkdirSync(inbox, { recursive: true });
    writeFileSync(join(inbox, 'receipt.jpg'), 'receipt');
  }
  await files.empty('scratch');
  expect(filesLeft()).toEqual([]);
});

test('the camera reports a refusal', async () => {
  const onDenied = jest.fn();
  await renderAsync(<Camera onDenied={onDenied} />);
  expect(onDenied).toHaveBeenCalledTimes(1);
});

test('the camera takes its picture into memory', async () => {
  jest.spyOn(ExpoCamera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  const context = ExpoImageManipulator.manipulate(uriOf(await written(sidewaysJpeg())));
  const shutter = jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(await context.renderAsync());
  context.release();
  const onReady = jest.fn();
  await renderAsync(<Camera onReady={onReady} />);
  screen.UNSAFE_getByType(CameraView).props.onCameraReady();

  const picture = await onReady.mock.lastCall[0].take();
  expect(shutter).toHaveBeenCalledWith({ pictureRef: true, quality: 1 });
  expect(await picture.toJpeg({ width: 8, height: 16 }, 0.6)).toMatch(/^\/9j\//);
  picture.release();
  expect(heldNatively.size).toBe(0);
});
