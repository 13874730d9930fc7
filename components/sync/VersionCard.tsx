import type { ReactNode } from 'react';

import { AppText, Card, Column, Row, SectionTitle, Tag } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { momentOf } from '@/rules/dates';
import type { ConflictSide } from '@/services/merge/conflicts';

export function VersionCard({ title, side, children }: { title: string; side: ConflictSide; children?: ReactNode }) {
  const { t, say } = useWords();
  return (
    <Column role="group" aria-label={title}>
      <SectionTitle title={title} aside={say(momentOf(side.changedAt))} />
      <Card>
        {side.deleted && (
          <Row>
            <Tag tone="danger" icon="trash" label={t('sync.deletedVersion')} />
          </Row>
        )}
        {side.fields.map(({ label, value, differs }, index) => (
          <Column key={index} gap="none">
            <Row spread>
              <AppText size="label" color="soft">
                {label}
              </AppText>
              {differs && <Tag tone="warn" label={t('sync.differs')} />}
            </Row>
            <AppText selectable strong={differs}>
              {value || '—'}
            </AppText>
          </Column>
        ))}
        {children}
      </Card>
    </Column>
  );
}
