import { useBook } from '@/context/BookContext';
import { useReport } from '@/context/OutcomeContext';
import { useUpkeep } from '@/context/UpkeepContext';
import { pickBackupFile } from '@/services/backup/file';
import { chooseBackupFolder, stopFolderBackups } from '@/services/backup/folder';
import { keepPassphrase, keptPassphrase, offeredCode } from '@/services/backup/passphrase';
import { faultOf } from '@/utils/refusal';

/** These are no endpoints: the store must not hold the passphrase, nor wait for a picker. A failure is shown. */
export function useBackupSetup() {
  const { book } = useBook();
  const { retry } = useUpkeep();
  const report = useReport();

  function fail(error: unknown) {
    report({ message: faultOf(error), failed: true });
    return null;
  }

  return {
    offeredCode: () => offeredCode(book).catch(fail),
    keepPassphrase: (passphrase: string) => keepPassphrase(book, passphrase).then(() => true, fail),
    readPassphrase: () => keptPassphrase(book).catch(fail),
    chooseFolder: () => chooseBackupFolder(book).then(retry, fail),
    stopFolder: () => stopFolderBackups(book).then(retry, fail),
    pickFile: () => pickBackupFile(book.device.files).catch(fail),
  };
}
