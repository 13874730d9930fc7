import { memo } from 'react';

import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { Line } from '@/types/line';

import { Amount } from './Amount';
import { EntryRow, type EntryRowProps } from './EntryRow';
import { PhotoMark } from './PhotoMark';

interface LineRowProps extends Pick<EntryRowProps, 'onPress' | 'children'> {
  line: Line;
  /** Leaves the date out, under a heading that already gives it. */
  undated?: boolean;
}

export function LineAmount({ line: { money, sign, tone } }: { line: Line }) {
  return money && <Amount {...money} sign={sign} color={sign && tone === 'warn' ? 'warn' : undefined} />;
}

/** Any area's `Line` as a row that opens its record. */
export const LineRow = memo(function LineRow({ line, undated, onPress, children }: LineRowProps) {
  const { say } = useWords();
  const go = useGo();
  const { icon, tone, title, detail, date, money, link } = line;
  return (
    <EntryRow
      icon={icon}
      tone={tone}
      title={say(title)}
      detail={say([date && !undated ? { day: date } : null, detail])}
      end={money && <LineAmount line={line} />}
      onPress={onPress ?? (link && (() => go.to(link)))}
    >
      {children}
      <PhotoMark id={line.id} />
    </EntryRow>
  );
});
