// Kills a process at random moments of its work, for a proof to look at what is left on disk.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { buildSync } from 'esbuild';

import { seededRandom } from '@/bench/harness/random';
import { createNodeDevice, type NodeDeviceOptions } from '@/dev/node';
import { openBook } from '@/services/book';
import type { Book } from '@/services/db/types';

export const KEY = '5a'.repeat(32);
const BEGUN = 'begun';

/** Opens or makes the book in a folder, under a key that every process knows. */
export function openBookIn(folder: string, options?: NodeDeviceOptions) {
  const device = createNodeDevice({ folder, now: '2027-01-20T09:41:00', ...options });
  device.script.set({ key: KEY });
  const { open, openReader } = device.storage;
  return openBook({
    ...device,
    storage: { ...device.storage, open: (_, path) => open(KEY, path), openReader: () => openReader(KEY) },
  });
}

export async function isIntact(book: Book) {
  const [verdict] = await book.exclusive(({ query }) => query('PRAGMA integrity_check'));
  return verdict?.[0] === 'ok';
}

export interface Victim {
  /** Call it once, when the work that is to be cut short begins. */
  begin(): void;
  /** Tells the proof something, such as the id of a confirmed save. It is through before this returns. */
  tell(line: string): void;
}

/** The whole of a victim's script: `asVictim(async (input, { begin, tell }) => …)`. */
export function asVictim<Input>(work: (input: Input, victim: Victim) => Promise<unknown>) {
  const tell = (line: string) => void writeSync(1, `${line}\n`);
  createInterface({ input: process.stdin }).once('line', async (line) => {
    await work(JSON.parse(line), { begin: () => tell(BEGUN), tell });
    process.exit(0);
  });
}

interface Killing<Input> {
  /** The path of a script that calls `asVictim`. */
  script: string;
  kills: number;
  seed: number;
  /** Kills fall within this long of `begin`. Without it, one run is left to finish and its length is taken. */
  withinMs?: number;
  /** Sets a run up, and gives the victim's input. */
  prepare(): Input | Promise<Input>;
  /** Throws unless what the run left is right. */
  check(run: { told: string[]; killed: boolean }): Promise<void>;
}

/** As one file, a victim starts several times sooner. */
function bundled(script: string) {
  const outfile = join(__dirname, `../../node_modules/.cache/victim-${process.pid}.cjs`);
  buildSync({
    entryPoints: [script],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3-multiple-ciphers', 'esbuild'],
  });
  return outfile;
}

/** Runs the script until it has been killed so many times, checking after every run. */
export async function killRepeatedly<Input>({ script, kills, seed, withinMs, prepare, check }: Killing<Input>) {
  const random = seededRandom(seed);
  const program = bundled(script);
  function launch() {
    const child = spawn(process.execPath, [program], { stdio: ['pipe', 'pipe', 'inherit'] });
    return { child, closed: once(child, 'close') };
  }
  let waiting = launch();
  try {
    for (let done = 0; done < kills;) {
      const input = JSON.stringify((await prepare()) ?? null);
      const { child, closed } = waiting;
      // The next victim loads its code while this one works.
      waiting = launch();
      const told: string[] = [];
      let begunAt = 0;
      let timer: ReturnType<typeof setTimeout> | undefined;
      createInterface({ input: child.stdout }).on('line', (line) => {
        if (line !== BEGUN) return void told.push(line);
        begunAt = performance.now();
        if (withinMs) timer = setTimeout(() => child.kill('SIGKILL'), random.next() * withinMs);
      });
      child.stdin.write(`${input}\n`);
      const [code, signal] = await closed;
      clearTimeout(timer);
      const killed = signal === 'SIGKILL';
      if (!killed && (code !== 0 || !begunAt)) throw new Error(`${script} failed by itself`);
      if (killed) done += 1;
      else withinMs = performance.now() - begunAt;
      await check({ told, killed });
    }
  } finally {
    waiting.child.kill('SIGKILL');
    rmSync(program);
  }
}
