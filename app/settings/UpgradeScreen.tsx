import { AppText, CoverPage, ProgressBar, SuvadiMark } from '@/components/ui';
import type { Upgrading } from '@/context/BookContext';
import { WordsContext } from '@/context/WordsContext';
import { wordsIn } from '@/locales/words';

/** Shown while a book from an earlier release is brought up to this one's format. */
export function UpgradeScreen({ fraction, lang }: Upgrading) {
  const words = wordsIn[lang];
  return (
    <WordsContext value={words}>
      <CoverPage band={<SuvadiMark size={120} />}>
        <ProgressBar label={words.t('settings.upgrading')} fraction={fraction} />
        <AppText color="soft">{words.t('settings.upgradingHint')}</AppText>
      </CoverPage>
    </WordsContext>
  );
}
