import { act, render, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { testBook } from '@/dev/node/testBook';
import { listFields, saveField } from '@/services/farm/fields';

import { createStore, endpoints, OutOfSight } from './api';

const read = jest.fn(listFields);
const { useWatchedFieldsQuery } = endpoints(({ query }) => ({ watchedFields: query(read) }));

const FieldCount = () => String(useWatchedFieldsQuery().data?.length);

test('a tab out of sight reads nothing after a save, keeps what it showed, and catches up when it is back', async () => {
  jest.useFakeTimers();
  const book = await testBook();
  const store = createStore(book);
  const tab = (outOfSight) => (
    <Provider store={store}>
      <OutOfSight value={outOfSight}>
        <FieldCount />
      </OutOfSight>
    </Provider>
  );
  const { rerender, toJSON } = render(tab(false));
  await waitFor(() => expect(toJSON()).toBe('0'));

  rerender(tab(true));
  await act(() => saveField(book, { name: 'North', areaAcres: '2' }));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect([toJSON(), read.mock.calls.length]).toEqual(['0', 1]);

  rerender(tab(false));
  expect(toJSON()).toBe('0');
  await waitFor(() => expect(toJSON()).toBe('1'));
});
