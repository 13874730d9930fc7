import { renderHook } from '@testing-library/react-native';

import { useNextPage } from './useNextPage';

test.each([
  ['a refresh asks for the next page afterwards', 24, 24, 1],
  ["the next page's read asks for no more", 24, 48, 0],
  ['a read that fails asks for no more', 0, 0, 0],
])('the end of a list reached during %s', (_, before, after, requests) => {
  const fetchNextPage = jest.fn();
  const list = renderHook(
    ({ isFetching, rows }) => useNextPage({ isFetching, hasNextPage: true, fetchNextPage }, rows),
    {
      initialProps: { isFetching: true, rows: before },
    },
  );
  list.result.current();
  expect(fetchNextPage).not.toHaveBeenCalled();
  list.rerender({ isFetching: false, rows: after });
  list.rerender({ isFetching: false, rows: after });
  expect(fetchNextPage).toHaveBeenCalledTimes(requests);
});
