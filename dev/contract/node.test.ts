import { createNodeDevice } from '@/dev/node';

import { runCheck, TITLES } from '.';

const device = createNodeDevice();
const { files, printer, notifier, clock, script } = device;

const actions = {
  cancelFolder: () => (files.cancelsSaving = true),
  pickFolder: () => (files.cancelsSaving = false),
  pickSaved: () => files.toPick.push(files.saved.at(-1)),
  tapNotification() {
    clock.advance(60_000);
    notifier.deliverDue().forEach(({ id }) => notifier.tap(id));
  },
  look: () => [files.shared, printer.printed, script.get().handedOff].forEach((list) => list.splice(0)),
};

const user = {
  will: async (action) => actions[action]?.(),
  saw: async (text) => JSON.stringify([files.shared[0]?.name, printer.printed, script.get().handedOff]).includes(text),
};

afterAll(device.removeFolder);

test.each(TITLES)('%s', async (title) => expect(await runCheck(title, device, user)).toBe('passed'));
