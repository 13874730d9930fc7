import type { Device } from '@/types/device';
import { createStandIns } from '../standIns';
import { createMemoryCard } from '../standIns/memoryCard';
import { createScript, type Script } from '../standIns/script';
import { createNetwork } from '../standIns/system';
import { openDisk } from './disk';
import { measured } from './disk/measured';
import { createCamera } from './display/Camera';
import { DatePicker } from './display/DatePicker';
import './display/display.css';
import { loadFonts } from './display/fonts';
import { followFontScale } from './display/fontScale';
import { showCodesToOtherTabs } from './display/qrCodes';
import { createScanner } from './display/Scanner';
import { createBrowserFiles } from './files';
import { createTabLink } from './peerLink';
import { addressOf, storageName } from './phones';
import { createBrowserPictures } from './pictures';
import { browserPrinter } from './printer';
import { loadSqlite } from './sqlite';
import { createBrowserStorage } from './storage';

function lastingScript(name: string): Script {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const script = createScript({ timeZone, ...JSON.parse(localStorage.getItem(name) ?? '{}') });
  script.subscribe(() => localStorage.setItem(name, JSON.stringify(script.get())));
  return script;
}

/** Builds the phone of this name. The tab must hold it first. */
export async function createBrowserDevice(phone: string) {
  const script = lastingScript(storageName(phone));
  const standIns = createStandIns(script);
  const disk = await openDisk(storageName(phone));
  const [sqlite] = await measured('stand-in:load', () => Promise.all([loadSqlite(disk), loadFonts()]));
  setInterval(standIns.notifier.deliverDue, 1000);
  // A test gives background work its turns itself.
  if (!navigator.webdriver) setInterval(standIns.lifecycle.idle, 8000);
  showCodesToOtherTabs();
  const files = createBrowserFiles(disk, script);

  return {
    ...standIns,
    storage: createBrowserStorage(sqlite, disk, script),
    files,
    lastingFolders: createMemoryCard(files, '/card', script),
    pictures: createBrowserPictures(files),
    printer: browserPrinter,
    network: createNetwork(script, addressOf(phone)),
    peerLink: createTabLink(addressOf(phone), script),
    updates: { ...standIns.updates, restart: () => standIns.updates.restart().then(() => location.reload()) },
    display: {
      DatePicker,
      Scanner: createScanner(script),
      Camera: createCamera(script),
      useFontScale: followFontScale(script),
    },
  } satisfies Device;
}

export type BrowserDevice = Awaited<ReturnType<typeof createBrowserDevice>>;
