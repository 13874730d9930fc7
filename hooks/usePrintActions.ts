import type { MenuAction } from '@/components/ui';
import { useBook } from '@/context/BookContext';
import { useReport } from '@/context/OutcomeContext';
import { printSubject, type Printable, type PrintRequest } from '@/services/print/print';
import { faultOf } from '@/utils/refusal';

import { useWords } from './useWords';

export type { Printable };

/** "Print", and "Share as PDF" in this language and in the other, for a screen's menu. */
export function usePrintActions(subject: Printable): MenuAction[] {
  const { t, lang } = useWords();
  const { book } = useBook();
  const report = useReport();

  function send(to: PrintRequest['to'], language = lang) {
    report({ message: { key: 'printing.preparing' } });
    return printSubject(book, { subject, lang: language, to }).then(
      () => report(null),
      (error: unknown) => report({ message: faultOf(error), failed: true }),
    );
  }

  return [
    { icon: 'print-outline', label: t('printing.print'), onPress: () => send('printer') },
    { icon: 'document-text-outline', label: t('printing.share'), onPress: () => send('pdf') },
    { icon: 'language', label: t('printing.shareTranslated'), onPress: () => send('pdf', lang === 'ta' ? 'en' : 'ta') },
  ];
}
