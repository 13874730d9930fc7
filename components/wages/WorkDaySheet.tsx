import { z } from 'zod';

import { CropInput } from '@/components/farm/CropInput';
import { AmountInput, ChoiceInput, FormSheet, NumberInput } from '@/components/form';
import { Notice } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { FULL_DAY, HALF_DAY } from '@/rules/wages';
import type { WageRow } from '@/services/wages/sheet';
import { useSetWorkDayMutation } from '@/store/wages';
import type { Day } from '@/types/calendar';

const GANG = 'gang';

interface WorkDaySheetProps {
  row: WageRow;
  date: Day;
  cropId: string | null;
  onClose(): void;
}

/** One worker's day in full: a head count, another wage, another crop. */
export function WorkDaySheet({ row: { id, worker, wage, day, unticked }, date, cropId, onClose }: WorkDaySheetProps) {
  const { t, say } = useWords();
  const [save] = useSetWorkDayMutation();
  const units = (day ?? unticked)?.units;
  const gang = worker.terms?.gang || Number(units) > 1;
  return (
    <FormSheet
      title={say(worker.name)}
      onClose={onClose}
      initial={{
        extent: gang ? GANG : (units ?? FULL_DAY),
        units: gang ? (units ?? '') : '',
        wage: wage.amount,
        cropId: cropId ?? '',
      }}
      rules={({ extent }) =>
        z.object({
          units: extent === GANG ? typed.number() : z.string().transform(() => extent),
          wage: typed.amount(wage.currency),
          cropId: typed.optional(typed.picked()),
        })
      }
      onSave={(work) => save({ ...work, workerId: id, date }).unwrap()}
    >
      {({ values }) =>
        day?.paid ? (
          <>
            <Notice text={t('wages.onlyCropChanges')} />
            <CropInput />
          </>
        ) : (
          <>
            <ChoiceInput
              name="extent"
              segments
              options={[
                { value: FULL_DAY, label: t('wages.fullDay') },
                { value: HALF_DAY, label: t('wages.halfDay') },
                { value: GANG, label: t('wages.several') },
              ]}
            />
            {values.extent === GANG && (
              <NumberInput
                name="units"
                label={t('wages.howMany')}
                hint={t('wages.howManyHint')}
                autoFocus
                selectTextOnFocus
              />
            )}
            <AmountInput name="wage" label={t('wages.dayWage')} currency={wage.currency} small selectTextOnFocus />
            <CropInput />
          </>
        )
      }
    </FormSheet>
  );
}
