import { ChoiceInput, TextInput } from '@/components/form';
import { MAX_YOUNG } from '@/constants/farm';
import { useWords } from '@/hooks/useWords';
import type { Animal } from '@/services/farm/animals';

export const NO_NAMES = Array<string>(MAX_YOUNG).fill('');

const COUNTS = Array.from({ length: MAX_YOUNG + 1 }, (_, value) => ({ value, label: String(value) }));

/** Young that are not given a name go by their mother's. */
export function useYoungNames({ tag, species }: Animal) {
  const { t } = useWords();
  const name = t(species === 'cow' || species === 'buffalo' ? 'farm.calfOf' : 'farm.kidOf', { mother: tag });
  return (given: string[]) => given.map((own, index) => own || (given.length > 1 ? `${name} ${index + 1}` : name));
}

/** A form's `youngCount` and `youngNames`. */
export function YoungInputs({ defaults }: { defaults: string[] }) {
  const { t } = useWords();
  return (
    <>
      <ChoiceInput name="youngCount" label={t('farm.howManyYoung')} options={COUNTS} />
      {defaults.map((placeholder, index) => (
        <TextInput
          key={index}
          name={`youngNames.${index}`}
          label={defaults.length > 1 ? t('farm.youngName', { number: index + 1 }) : t('farm.tag')}
          placeholder={placeholder}
          optional
        />
      ))}
    </>
  );
}
