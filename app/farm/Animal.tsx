import { useState } from 'react';

import { AnimalFacts } from '@/components/farm/AnimalFacts';
import { Lactations } from '@/components/farm/Lactations';
import { MilkChart } from '@/components/farm/MilkChart';
import { RecordPhotos } from '@/components/photos/RecordPhotos';
import { AgendaRow } from '@/components/records/AgendaRow';
import { RecordMenu } from '@/components/records/RecordMenu';
import { AppText, Button, Card, ListPage, RecordPage, Segments, Tag, TimelineRow } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { monthOf } from '@/rules/dates';
import { litresPhrase } from '@/rules/milk';
import type { AnimalPage } from '@/services/farm/animalPage';
import { useAnimalEventsInfiniteQuery, useAnimalPageQuery } from '@/store/farm';
import type { ScreenProps } from '@/types/routes';

export function Animal({ route }: ScreenProps<{ id: string }>) {
  return (
    <RecordPage title={useWords().t('farm.livestock')} query={useAnimalPageQuery(route.params.id)}>
      {(page) => <AnimalView page={page} />}
    </RecordPage>
  );
}

function AnimalView({ page }: { page: AnimalPage }) {
  const { animal, line, dues, lactations } = page;
  const { id, status, sale } = animal;
  const { t, say } = useWords();
  const go = useGo();
  const events = useAnimalEventsInfiniteQuery(id);
  const [part, setPart] = useState<'history' | 'milk'>('history');
  const milk = part === 'milk' && animal.species !== 'hen';

  const here = status === 'active';
  const current = here && animal.inMilk ? lactations[0] : undefined;
  const open = (screen: 'SaleForm' | 'AnimalEventForm') => () => go.to({ screen, params: { livestockId: id } });
  return (
    <ListPage
      seamless
      title={animal.tag}
      subtitle={say(line.detail)}
      hero={
        current && {
          label: t('farm.daysInMilk'),
          figure: String(current.days),
          tags: <Tag tone="band" icon="water" label={say(litresPhrase(current.litres))} />,
        }
      }
      actions={<RecordMenu record={{ table: 'livestock', id }} edit={{ screen: 'AnimalForm', params: { id } }} />}
      footer={<Button icon="add" label={t('farm.addEvent')} onPress={open('AnimalEventForm')} />}
      query={milk ? { data: [], refetch: events.refetch } : events}
      row={(event, place) => <TimelineRow line={event} {...place} />}
      empty={
        !milk && (
          <AppText centered color="soft">
            {t(here ? 'farm.noEventsHint' : 'common.nothingYet')}
          </AppText>
        )
      }
    >
      {dues.length > 0 && (
        <Card rows>
          {dues.map((due) => (
            <AgendaRow key={due.id} item={due} />
          ))}
        </Card>
      )}
      <AnimalFacts page={page} onSell={here ? open('SaleForm') : undefined} />
      <RecordPhotos table="livestock" id={id} />
      {animal.species !== 'hen' && (
        <Segments<typeof part>
          options={[
            { value: 'history', label: t('farm.history') },
            { value: 'milk', label: t('common.milk') },
          ]}
          value={part}
          onChange={setPart}
        />
      )}
      {milk && <Lactations lactations={lactations} />}
      {milk && <MilkChart animalId={id} firstMonth={sale ? monthOf(sale.date) : undefined} />}
    </ListPage>
  );
}
