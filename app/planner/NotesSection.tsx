import { useState } from 'react';

import { PlannerList } from '@/components/planner/PlannerList';
import { BacklogNotice } from '@/components/search/BacklogNotice';
import { LineRow, SearchField, type FrameProps } from '@/components/ui';
import { useWords } from '@/hooks/useWords';
import { useNotesInfiniteQuery } from '@/store/planner';

export function NotesSection({ frame }: { frame: FrameProps }) {
  const { t } = useWords();
  const [text, setText] = useState<string>();
  const query = useNotesInfiniteQuery(text ?? '');
  const first = query.data?.pages[0]?.items[0];
  return (
    <PlannerList
      {...frame}
      section="notes"
      query={query}
      narrowed={!!text}
      heading={({ pinned }) => (first?.pinned ? t(pinned ? 'planner.pinned' : 'common.other') : '')}
      row={(line) => <LineRow line={line} />}
    >
      {(first || text !== undefined) && (
        <SearchField
          label={t('planner.searchNotes')}
          placeholder={t('common.search')}
          value={text ?? ''}
          onChangeText={setText}
        />
      )}
      {text ? <BacklogNotice /> : null}
    </PlannerList>
  );
}
