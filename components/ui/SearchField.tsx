import { MAX_LINE_LENGTH } from '@/constants/limits';
import { useWords } from '@/hooks/useWords';

import { Field, type FieldProps } from './Field';
import { RoundButton } from './RoundButton';

interface SearchFieldProps extends Partial<FieldProps> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useWords();
  const label = props.label ?? t('common.search');
  const clear = (
    <RoundButton icon="close" tone="plain" bare label={t('common.clear')} onPress={() => props.onChangeText('')} />
  );
  return (
    <Field
      icon="search"
      placeholder={label}
      asTyped
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_LINE_LENGTH}
      after={props.value ? clear : null}
      {...props}
      label={label}
    />
  );
}
