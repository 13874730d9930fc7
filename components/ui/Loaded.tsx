import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/hooks/useWords';
import { faultOf } from '@/utils/refusal';

import { EmptyList } from './EmptyList';

/** A quicker load shows nothing, rather than a flash. */
const QUIET_MS = 300;

export function LoadingRows() {
  const styles = useStyles();
  const { t } = useWords();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View role="progressbar" aria-label={t('common.loading')} testID="loading" style={styles.rows}>
      {slow && [0, 1, 2].map((row) => <View key={row} style={styles.row} />)}
    </View>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t, say } = useWords();
  return (
    <EmptyList
      tone="danger"
      icon="alert-circle"
      title={t('errors.screenFailed')}
      hint={say(faultOf(error))}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** In place of a record that has been deleted. */
export function Gone() {
  return <EmptyList tone="plain" icon="trash" title={useWords().t('errors.gone')} />;
}

export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

/** Shows a query's data, or that it is loading or has failed. */
export function Loaded<Data>({ query, children }: { query: QueryState<Data>; children(data: Data): ReactNode }) {
  if (query.error) return <Failed error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <LoadingRows /> : children(query.data);
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: SPACE.sm },
  row: { height: 64, borderRadius: RADIUS.card, backgroundColor: colors.sunken },
}));
