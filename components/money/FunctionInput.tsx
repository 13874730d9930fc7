import { useField } from 'formik';

import { PickInput } from '@/components/form';
import { useWords } from '@/hooks/useWords';
import { useFunctionChoicesQuery } from '@/store/money';

/** Puts spending on a function. It appears once a function's own page has begun to collect some. */
export function FunctionInput() {
  const { t, say } = useWords();
  const [, { initialValue = '' }] = useField<string>('eventId');
  const { data = [] } = useFunctionChoicesQuery(initialValue);
  if (data.length === 0) return null;
  const options = data.map(({ id, title, date }) => ({
    value: id,
    label: say(title),
    detail: say(date && { day: date }),
  }));
  return <PickInput name="eventId" icon="gift-outline" label={t('money.forFunction')} optional options={options} />;
}
