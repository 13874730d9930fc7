import { createQueue } from '@/utils/queue';
import { createControls } from './controls';
import { createBrowserDevice } from './device';
import { freePhone, holdPhone, phoneOfThisTab } from './phones';
import { createScreen, type Screen } from './screen';
import { setUpPhone } from './setUp';
import { START_KEY } from './start';

/** After a reload, the page that went may hold the phone for a moment longer. */
const HANDOVER_MS = 1500;

const rendered = () => new Promise((resolve) => setTimeout(resolve));

async function start(phone: string, screen: Screen) {
  const free = await freePhone();
  const waiting = setTimeout(() => screen.show({ kind: 'inUse', phone, free }), HANDOVER_MS);
  await holdPhone(phone);
  clearTimeout(waiting);

  const device = await createBrowserDevice(phone);
  const asked = sessionStorage.getItem(START_KEY);
  sessionStorage.removeItem(START_KEY);
  if (asked) await setUpPhone(device, JSON.parse(asked));

  const inTurn = createQueue();
  const controls = createControls(phone, device, (job) =>
    inTurn(async () => {
      await showApp(false);
      await device.storage.closeAll();
      return job().finally(() => showApp(true));
    }),
  );
  async function showApp(appOpen: boolean) {
    screen.show({ kind: 'on', controls, appOpen });
    await rendered();
  }
  window.suvadi = controls;
  await showApp(true);
}

/** Takes this tab's phone, builds its device and launches the app on it. */
export function switchOn(): Screen {
  const screen = createScreen();
  start(phoneOfThisTab(), screen).catch((error: unknown) => {
    screen.show({ kind: 'failed', reason: String(error) });
    reportError(error);
  });
  return screen;
}
