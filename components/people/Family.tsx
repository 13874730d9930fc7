import { Card, Column, Loaded, RoundButton, Row, SectionTitle } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useFamilyQuery, useUnlinkFamilyMutation } from '@/store/people';

import { PersonRow } from './PersonRow';

export function Family({ personId }: { personId: string }) {
  const { t } = useWords();
  const go = useGo();
  const act = useAct();
  const [unlink] = useUnlinkFamilyMutation();
  return (
    <Loaded query={useFamilyQuery(personId)}>
      {(relatives) =>
        relatives.length > 0 && (
          <>
            <SectionTitle title={t('people.family')} />
            <Card rows testID="family">
              {relatives.map((relative) => (
                <Row key={relative.id} gap="none">
                  <Column fill>
                    <PersonRow
                      person={{ ...relative, kinName: '', relation: t(`people.kin_${relative.kinship}`) }}
                      end={null}
                      onPress={() => go.to({ screen: 'Person', params: { id: relative.id } })}
                    />
                  </Column>
                  <RoundButton
                    bare
                    tone="plain"
                    icon="close"
                    label={t('people.unlink', { name: relative.fullName })}
                    onPress={() => act(unlink({ personId, otherId: relative.id }), { key: 'people.unlinked' })}
                  />
                </Row>
              ))}
            </Card>
          </>
        )
      }
    </Loaded>
  );
}
