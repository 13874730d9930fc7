import { useState } from 'react';

import { TextInput, type TextInputProps } from '@/components/form';
import { RoundButton } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

/** Phones offer only Latin letters in a hidden field, so showing the text is also what lets Tamil be typed. */
export function PassphraseInput(input: TextInputProps) {
  const { t } = useWords();
  const [shown, setShown] = useState(false);
  return (
    <TextInput
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      after={
        <RoundButton
          bare
          tone="plain"
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'backup.hide' : 'backup.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...input}
    />
  );
}
