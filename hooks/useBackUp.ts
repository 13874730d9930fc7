import { useRef, useState } from 'react';

import { useAsk } from '@/context/AskContext';
import { useBook } from '@/context/BookContext';
import { useConfirmIdentity } from '@/context/LockContext';
import { useReport } from '@/context/OutcomeContext';
import { useSettings } from '@/context/SettingsContext';
import { makeBackup, noteBackedUp, saveBackupToFolder, shareBackup } from '@/services/backup/export';
import { faultOf } from '@/utils/refusal';

import { useGo } from './useGo';
import { useWords } from './useWords';

/** The progress bar moves in so many steps. */
const STEPS = 20;

/**
 * Makes a fresh backup under the kept passphrase, and shares or saves it. It is no endpoint, because the store refreshes
 * no screen while one is pending.
 */
export function useBackUp() {
  const { t } = useWords();
  const { book } = useBook();
  const { passphraseSetAt } = useSettings();
  const go = useGo();
  const ask = useAsk();
  const report = useReport();
  const confirmIdentity = useConfirmIdentity();
  const running = useRef(false);
  const [fraction, setFraction] = useState<number | null>(null);

  async function deliver(way: 'sent' | 'saved') {
    report(null);
    setFraction(0);
    const onProgress = (done: number) => setFraction(Math.floor(done * STEPS) / STEPS);
    const backup = await makeBackup(book, { onProgress }).finally(() => setFraction(null));
    if (way === 'sent') await shareBackup(book, backup);
    else if (!(await saveBackupToFolder(book, backup))) return;
    const elsewhere = await ask({
      title: t(`backup.${way}Question`),
      subject: backup.name,
      message: t(`backup.${way}Hint`),
      confirm: t(`backup.${way}Yes`),
      cancel: t(`backup.${way}No`),
    });
    if (!elsewhere) return;
    await noteBackedUp(book, backup);
    report({ message: { key: 'backup.done' } });
  }

  /** The caller has asked for the PIN. */
  async function backUp(way: 'sent' | 'saved') {
    if (running.current) return;
    running.current = true;
    await deliver(way).catch((error: unknown) => report({ message: faultOf(error), failed: true }));
    running.current = false;
  }

  /** Home's one tap. Before there is a passphrase, it leads to where one is set. */
  async function send() {
    if (!passphraseSetAt) go.to({ screen: 'Backup' });
    else if (!running.current && (await confirmIdentity({ purpose: t('backup.send') }))) await backUp('sent');
  }

  return { backUp, send, fraction };
}
