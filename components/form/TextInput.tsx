import { useField } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Chip, Field, Row, type FieldProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

import { FormField, type InputProps } from './FormField';

export interface TextInputProps extends Omit<InputProps, 'label'>, FieldProps {
  /** Chips that fill the field in one tap. */
  suggestions?: readonly string[];
}

export function TextInput({ name, label, optional, hint, suggestions, ...field }: TextInputProps) {
  return (
    <FormField name={name} label={label} optional={optional} hint={hint}>
      {({ value, set, invalid }) => (
        <>
          {suggestions && (
            <Row wrap style={styles.suggestions}>
              {suggestions.map((text) => (
                <Chip key={text} label={text} chosen={text === value} onPress={() => set(text)} />
              ))}
            </Row>
          )}
          <Field label={label} value={value} onChangeText={set} invalid={invalid} {...field} />
        </>
      )}
    </FormField>
  );
}

/** Litres, a rate, a count: any figure that is not money. */
export function NumberInput({ unit, ...input }: TextInputProps & { unit?: string }) {
  return <TextInput inputMode="decimal" after={unit ? <AppText color="soft">{unit}</AppText> : null} {...input} />;
}

/** A note, folded away until it is wanted. Inside `MoreInputs`, which is a fold already, it is `open`. */
export function NoteInput({ name = 'note', open }: { name?: string; open?: boolean }) {
  const { t } = useWords();
  const [, { initialValue }] = useField<string>(name);
  const [asked, setAsked] = useState(false);
  if (open || asked || initialValue)
    return <TextInput name={name} label={t('common.note')} optional multiline autoFocus={asked} />;
  return (
    <Button
      kind="text"
      icon="add-circle-outline"
      label={t('common.addNote')}
      style={styles.fold}
      onPress={() => setAsked(true)}
    />
  );
}

const styles = StyleSheet.create({ suggestions: { marginBottom: 4 }, fold: { alignSelf: 'flex-start' } });
