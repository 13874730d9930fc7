import { skipToken } from '@reduxjs/toolkit/query/react';
import type { FormikValues } from 'formik';
import { useState } from 'react';

import { Failed, Gone, LoadingRows, Page } from '@/components/ui';
import { nameOf, type RecordTable, type Row } from '@/schema';
import { useRecordQuery } from '@/store/records';

import { FormScreen, type FormScreenProps } from './FormScreen';

interface RecordFormProps<Table extends RecordTable, Values, Output, Saved> extends Omit<
  FormScreenProps<Values, Output, Saved>,
  'initial' | 'record'
> {
  table: Table;
  /** Without an id, the form makes a new record. */
  id: string | undefined;
  initial(row: Row<Table> | undefined): Values;
}

/** The screen that adds or edits one record. */
export function RecordForm<Table extends RecordTable, Values extends FormikValues, Output, Saved>({
  table,
  id,
  initial,
  ...form
}: RecordFormProps<Table, Values, Output, Saved>) {
  const record = id ? { table: nameOf(table), id } : undefined;
  const query = useRecordQuery(record ?? skipToken);

  // The form starts from the row as it was first read, and outlives its being deleted.
  const [row, setRow] = useState<Row<Table> | null>();
  if (row === undefined && !query.isFetching && query.data !== undefined) setRow(query.data);

  if (record && !row) {
    return (
      <Page title={form.title}>
        {query.error ? (
          <Failed error={query.error} onRetry={query.refetch} />
        ) : row === null ? (
          <Gone />
        ) : (
          <LoadingRows />
        )}
      </Page>
    );
  }
  return <FormScreen {...form} record={record} initial={initial(row ?? undefined)} />;
}
