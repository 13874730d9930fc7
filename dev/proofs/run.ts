// npm run test:proofs -- [--histories 10000] [--kills 20] [--save-kills 1000] [--flips 60] [--seed 1] [--workers 2]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { THREE_YEARS } from '@/bench/seeds/lifetime';

import { proveBitFlips } from './bitFlips';
import { proveKills } from './mergeKills';
import { proveHistories } from './histories';
import { proveSaveKills } from './saveKills';
import { proveUpgradeKills } from './upgradeKills';

const { values } = parseArgs({
  options: {
    histories: { type: 'string', default: '10000' },
    kills: { type: 'string', default: '20' },
    'save-kills': { type: 'string', default: '1000' },
    flips: { type: 'string', default: '60' },
    seed: { type: 'string', default: '1' },
    workers: { type: 'string', default: String(availableParallelism()) },
  },
});
const [histories, kills, seed] = [Number(values.histories), Number(values.kills), Number(values.seed)];

const [saveKills, flips] = [Number(values['save-kills']), Number(values.flips)];

const HISTORIES_A_JOB = 250;
const SAVE_KILLS_A_JOB = 100;
const FLIPS_A_JOB = 20;
type Counts = Record<string, number>;

/** Jobs of one name have their counts added up. */
const jobs: [name: string, run: () => Promise<Counts>][] = [];
for (const operation of ['sync', 'merge', 'replace'] as const)
  if (kills > 0) jobs.push([`kills during a ${operation}`, () => proveKills(operation, kills, seed)]);
if (kills > 0) jobs.push(['kills during an upgrade', () => proveUpgradeKills(kills, seed)]);
for (let done = 0; done < flips; done += FLIPS_A_JOB)
  jobs.push(['flipped bits', () => proveBitFlips(Math.min(FLIPS_A_JOB, flips - done), THREE_YEARS, seed + done)]);
for (let done = 0; done < saveKills; done += SAVE_KILLS_A_JOB)
  jobs.push(['kills during saves', () => proveSaveKills(Math.min(SAVE_KILLS_A_JOB, saveKills - done), seed + done)]);
for (let done = 0; done < histories; done += HISTORIES_A_JOB)
  jobs.push(['random histories', () => proveHistories(seed + done, Math.min(HISTORIES_A_JOB, histories - done))]);

async function lead() {
  const totals: Record<string, Counts> = {};
  const queue = [...jobs.keys()];
  const workers = Array.from({ length: Number(values.workers) }, () => fork(__filename, process.argv.slice(2)));
  const stopAll = () => workers.forEach((worker) => worker.kill());
  await Promise.all(
    workers.map(async (worker) => {
      const died = once(worker, 'exit').then(() => []);
      for (let job; (job = queue.shift()) !== undefined;) {
        worker.send(job);
        const [counts]: (Counts | undefined)[] = await Promise.race([once(worker, 'message'), died]);
        if (!counts) throw new Error(`A proof failed: ${jobs[job]![0]}`);
        const total = (totals[jobs[job]![0]] ??= {});
        for (const [what, count] of Object.entries(counts)) total[what] = (total[what] ?? 0) + count;
      }
    }),
  ).finally(stopAll);
  console.log(totals);
}

if (process.send) process.on('message', async (job: number) => process.send!(await jobs[job]![1]()));
else void lead();
