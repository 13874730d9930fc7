import { useState } from 'react';

import { currencyName, CurrencySheet } from '@/components/money/CurrencySheet';
import { AppText, Button, ChoiceCard } from '@/components/ui';
import { COMMON_CURRENCIES } from '@/constants/currencies';
import { useSettings } from '@/context/SettingsContext';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useWords } from '@/hooks/useWords';
import { distinct } from '@/utils/collections';

const IN_SIGHT = Object.keys(COMMON_CURRENCIES).slice(0, 5);

export function CurrencyChoices() {
  const { t, lang } = useWords();
  const { currency } = useSettings();
  const change = useChangeSettings();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <AppText color="soft">{t('settings.currencyHint')}</AppText>
      {distinct([...IN_SIGHT, currency]).map((code) => (
        <ChoiceCard
          key={code}
          icon="cash"
          title={currencyName(code, lang)}
          detail={code}
          chosen={code === currency}
          onPress={() => change({ currency: code })}
        />
      ))}
      <Button kind="text" label={t('settings.otherCurrency')} onPress={() => setPicking(true)} />
      {picking && (
        <CurrencySheet
          value={currency}
          onPick={(code) => change({ currency: code })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
