import { useState } from 'react';

import { ConflictQuestion } from '@/components/sync/ConflictQuestion';
import { Button, Card, EmptyList, LineRow, Loaded, Page, SectionTitle } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useGo } from '@/hooks/useGo';
import { useRecordCount } from '@/hooks/useRecordCount';
import { useWords } from '@/hooks/useWords';
import { useConflictQuery, useSettleConflictMutation } from '@/store/sync';
import type { ScreenProps } from '@/types/routes';

export function Conflict({ route }: ScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t, say } = useWords();
  const act = useAct();
  const go = useGo();
  const recordCount = useRecordCount();
  const query = useConflictQuery(id);
  const [settle] = useSettleConflictMutation();
  const [picks, setPicks] = useState<string[]>([]);

  async function keep() {
    if (await act(settle({ id, picks }), { key: 'common.saved' })) go.back();
  }

  return (
    <Page
      title={t('sync.compare')}
      subtitle={say(query.data?.kind)}
      footer={query.data && <Button label={t('sync.keepChosen')} onPress={keep} />}
    >
      <Loaded query={query}>
        {(conflict) =>
          conflict ? (
            <>
              <Card rows>
                <LineRow line={conflict.record} />
              </Card>
              {conflict.questions.map((choices, index) => (
                <ConflictQuestion key={index} choices={choices} picks={picks} onChange={setPicks} />
              ))}
              {!!conflict.parts?.count && (
                <>
                  <SectionTitle title={t('sync.atStake')} aside={recordCount(conflict.parts.count)} />
                  <Card rows testID="at-stake">
                    {conflict.parts.lines.map((line) => (
                      <LineRow key={line.id} line={line} />
                    ))}
                  </Card>
                </>
              )}
            </>
          ) : (
            <EmptyList icon="checkmark-done" title={t('sync.noConflicts')} />
          )
        }
      </Loaded>
    </Page>
  );
}
