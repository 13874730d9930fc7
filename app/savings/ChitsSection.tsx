import { Totals } from '@/components/money/Totals';
import { useSection, type Section } from '@/components/money/useSection';
import { Button, Card, FigureStrip, LineRow, ListPage, Row, Tag, type FrameProps } from '@/components/ui';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { useChitsInfiniteQuery, useChitTotalsQuery } from '@/store/savings';

const SECTION: Section = {
  table: 'chits',
  form: { screen: 'ChitForm' },
  icon: 'people-circle',
  add: 'savings.addChit',
  none: 'savings.noChits',
  hint: 'savings.noChitsHint',
};

export function ChitsSection({ frame }: { frame: FrameProps }) {
  const { t } = useWords();
  const go = useGo();
  const { savings = [], owed = [] } = useChitTotalsQuery().data ?? {};
  return (
    <ListPage
      {...useSection(frame, SECTION)}
      query={useChitsInfiniteQuery()}
      heading={({ status }) => t(status === 'finished' ? 'loans.ended' : 'loans.running')}
      row={(chit) => (
        <LineRow line={chit}>
          {chit.status === 'taken' && (
            <Row>
              <Tag icon="star" label={t('savings.taken')} />
            </Row>
          )}
        </LineRow>
      )}
    >
      {savings.length + owed.length > 0 && (
        <Card testID="chit-totals">
          <FigureStrip
            figures={[
              { label: t('savings.chit_savings'), value: <Totals totals={savings} color="action" /> },
              { label: t('savings.chit_owed'), value: <Totals totals={owed} color="danger" /> },
            ]}
          />
        </Card>
      )}
      <Button
        kind="text"
        icon="add-circle-outline"
        label={t('savings.addScheme')}
        onPress={() => go.to({ screen: 'ChitForm', params: { kind: 'deposit' } })}
      />
    </ListPage>
  );
}
