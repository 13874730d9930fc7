import { AppText, ChoiceCard } from '@/components/ui';
import { useSettings } from '@/context/SettingsContext';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useWords } from '@/hooks/useWords';

const ANSWERS = [
  ['yes', 'leaf', true],
  ['no', 'home', false],
] as const;

export function FarmingChoices() {
  const { t } = useWords();
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <>
      {ANSWERS.map(([answer, icon, farming]) => (
        <ChoiceCard
          key={answer}
          icon={icon}
          title={t(`common.${answer}`)}
          detail={t(`settings.farming_${answer}`)}
          chosen={farming === settings.farming}
          onPress={() => change({ farming })}
        />
      ))}
      <AppText color="soft">{t('settings.farmingWhy')}</AppText>
    </>
  );
}
