import { TallyLines } from '@/components/moi/TallyRow';
import { PersonRow } from '@/components/people/PersonRow';
import { AppText, Button, EmptyList, ListPage, MenuButton } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useWords } from '@/hooks/useWords';
import { withBreaks } from '@/rules/names/villages';
import { useMoiInviteesInfiniteQuery } from '@/store/moi';

export function MoiInvitees() {
  const { t, say } = useWords();
  const go = useGo();
  const large = useLargeText();
  const query = useMoiInviteesInfiniteQuery();
  const [print, ...share] = usePrintActions({ kind: 'invitees' });
  const any = !!query.data?.pages[0]?.items.length;
  return (
    <ListPage
      title={t('moi.invitees')}
      subtitle={t('moi.inviteesHint')}
      actions={
        any && (
          <MenuButton
            actions={[
              ...share,
              { icon: 'location', label: t('people.villages'), onPress: () => go.to({ screen: 'Villages' }) },
            ]}
          />
        )
      }
      footer={any && <Button {...print!} />}
      rowsInView={6}
      query={query}
      heading={({ under, neighbours }) =>
        say([(large ? withBreaks(under) : under) || t('moi.noVillage'), t('people.count', { count: neighbours })])
      }
      row={(person) => (
        <PersonRow
          person={{ ...person, village: '' }}
          onPress={() => go.to({ screen: 'Person', params: { id: person.id } })}
        >
          {person.hasDied && (
            <AppText size="label" color="soft">
              {t('moi.inviteFamily')}
            </AppText>
          )}
          <TallyLines tally={person.tally} />
        </PersonRow>
      )}
      empty={
        <EmptyList
          icon="people"
          title={t('moi.empty')}
          hint={t('moi.emptyHint')}
          action={{ label: t('moi.addEvent'), onPress: () => go.to({ screen: 'MoiEventForm' }) }}
        />
      }
    />
  );
}
