import { TwinCard } from '@/components/sync/TwinCard';
import { AppText, EmptyList, ListPage, MenuButton } from '@/components/ui';
import { useAsk } from '@/context/AskContext';
import { useAct } from '@/hooks/useAct';
import { useWords } from '@/hooks/useWords';
import { formatNumber } from '@/rules/money';
import { useTwinCountQuery } from '@/store/home';
import { useAnswerTwinsMutation, useTwinsInfiniteQuery } from '@/store/sync';

const FOR_ALL = [
  { answer: 'one', icon: 'git-merge' },
  { answer: 'two', icon: 'documents' },
] as const;

export function Twins() {
  const { t } = useWords();
  const ask = useAsk();
  const act = useAct();
  const query = useTwinsInfiniteQuery();
  const { data: count = 0 } = useTwinCountQuery();
  const [answerTwins] = useAnswerTwinsMutation();

  const forAll = FOR_ALL.map(({ answer, icon }) => ({
    icon,
    label: t(`sync.${answer}ForAll`),
    async onPress() {
      const title = t(`sync.${answer}ForAllQuestion`, { number: formatNumber(count) });
      if (await ask({ title, confirm: t('common.yes') }))
        await act(answerTwins({ id: null, answer }), { key: 'common.saved' });
    },
  }));

  return (
    <ListPage
      separate
      title={t('sync.twins')}
      actions={count > 1 && <MenuButton actions={forAll} />}
      query={query}
      rowsInView={3}
      row={(question) => <TwinCard {...question} />}
      empty={<EmptyList icon="checkmark-done" title={t('sync.noTwins')} />}
    >
      {count > 0 && <AppText color="soft">{t('sync.twinsHint')}</AppText>}
    </ListPage>
  );
}
