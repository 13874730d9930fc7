import { useField } from 'formik';

import { FormField, PickInput } from '@/components/form';
import { Button } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useCropChoicesQuery } from '@/store/farm';

/** The crops to pick from, which always include this one. */
export function useCropOptions(chosenId = '') {
  const { say } = useWords();
  return (useCropChoicesQuery(chosenId).data ?? []).map(({ id, crop, field, sownOn, status }) => ({
    value: id,
    label: say([crop, field]),
    detail: say([{ day: sownOn }, { key: `farm.${status}` }]),
  }));
}

/** Tags a form's record to a crop, through its `cropId`. */
export function CropInput({ required }: { required?: boolean }) {
  const { t } = useWords();
  const [, { initialValue }] = useField<string>('cropId');
  const options = useCropOptions(initialValue);
  const label = t(required ? 'farm.crop' : 'farm.forCrop');
  if (options.length > 0)
    return <PickInput name="cropId" icon="mdi:sprout" label={label} optional={!required} options={options} />;
  return required ? (
    <FormField name="cropId" label={label}>
      {() => <AddCropButton />}
    </FormField>
  ) : null;
}

export function AddCropButton() {
  const go = useGo();
  const label = useWords().t('farm.addCrop');
  return <Button kind="mint" icon="add" label={label} onPress={() => go.to({ screen: 'CropForm' })} />;
}
