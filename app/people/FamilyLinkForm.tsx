import { z } from 'zod';

import { ChoiceInput, FormScreen } from '@/components/form';
import { PersonInput } from '@/components/people/PersonField';
import { useWords } from '@/hooks/useWords';
import { typed } from '@/rules/typed';
import { useLinkFamilyMutation, usePersonCardQuery } from '@/store/people';
import { KINSHIPS } from '@/types/people';
import type { ScreenProps } from '@/types/routes';

export function FamilyLinkForm({ route }: ScreenProps<{ personId: string }>) {
  const { personId } = route.params;
  const { t } = useWords();
  const [link] = useLinkFamilyMutation();
  return (
    <FormScreen
      title={t('people.family')}
      subtitle={usePersonCardQuery(personId).data?.fullName}
      initial={{ otherId: '', kinship: '' }}
      rules={() => z.object({ otherId: typed.picked(), kinship: z.enum(KINSHIPS) })}
      onSave={(tie) => link({ ...tie, personId }).unwrap()}
    >
      <PersonInput name="otherId" label={t('people.relative')} />
      <ChoiceInput
        name="kinship"
        label={t('people.kinship')}
        options={KINSHIPS.map((value) => ({ value, label: t(`people.kin_${value}`) }))}
      />
    </FormScreen>
  );
}
