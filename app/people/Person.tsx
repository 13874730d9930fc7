import { NextChandrashtamam } from '@/components/almanac/NextChandrashtamam';
import { NextTamilDay } from '@/components/almanac/NextTamilDay';
import { PersonCredit } from '@/components/money/PersonCredit';
import { AddDealing } from '@/components/people/AddDealing';
import { Contact } from '@/components/people/Contact';
import { Family } from '@/components/people/Family';
import { MergedRecords } from '@/components/people/MergedRecords';
import { PersonBalances } from '@/components/people/PersonBalances';
import { PersonBand } from '@/components/people/PersonBand';
import { PersonMenu } from '@/components/people/PersonMenu';
import { ListPage, Notice, RecordPage, SectionTitle, TimelineRow } from '@/components/ui';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { useDealingsInfiniteQuery } from '@/store/feeds';
import { usePersonQuery } from '@/store/people';
import { useBringBackMutation } from '@/store/records';
import type { ScreenProps } from '@/types/routes';

export function Person({ route }: ScreenProps<{ id: string }>) {
  const { t } = useWords();
  const act = useAct();
  const query = usePersonQuery(route.params.id);
  const dealings = useDealingsInfiniteQuery(route.params.id);
  const [bringBack] = useBringBackMutation();

  return (
    <RecordPage title={t('common.person')} query={query}>
      {(person) => {
        const { id, name, deletedAt } = person;
        return (
          <ListPage
            title=""
            band={<PersonBand person={person} />}
            actions={!deletedAt && <PersonMenu person={person} />}
            footer={!deletedAt && <AddDealing personId={id} />}
            rowsInView={7}
            query={dealings}
            seamless
            row={(line, place) => <TimelineRow line={line} {...place} />}
            empty={<Notice tone="plain" text={t('people.noDealings')} />}
          >
            {deletedAt ? (
              <Notice
                text={t('people.isDeleted')}
                action={
                  name
                    ? { label: t('people.bringBack'), onPress: () => act(bringBack({ table: 'people', id })) }
                    : undefined
                }
              />
            ) : null}
            <PersonBalances personId={id} />
            <Contact person={person} />
            <PersonCredit personId={id} />
            <NextTamilDay personId={id} />
            <NextChandrashtamam person={person} />
            <Family personId={id} />
            <MergedRecords records={person.merged} />
            <SectionTitle title={t('people.dealings')} />
          </ListPage>
        );
      }}
    </RecordPage>
  );
}
