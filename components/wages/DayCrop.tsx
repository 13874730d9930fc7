import { useState } from 'react';

import { useCropOptions } from '@/components/farm/CropInput';
import { Chip, PickSheet } from '@/components/ui';
import { useWords } from '@/hooks/useWords';

/** The crop that a date's work goes to. A farm without crops is not asked. */
export function DayCrop({ value, onChange }: { value: string | null; onChange(cropId: string | null): void }) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const crops = useCropOptions(value ?? '');
  if (crops.length === 0) return null;

  const title = t('farm.forCrop');
  const options = [...crops, { value: null, label: t('wages.noCrop') }];
  return (
    <>
      <Chip
        icon="mdi:sprout"
        label={crops.find((crop) => crop.value === value)?.label || title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickSheet title={title} options={options} value={value} onPick={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
