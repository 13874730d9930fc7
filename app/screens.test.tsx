import { act, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { CommonActions } from '@react-navigation/native';

import { createNodeDevice } from '@/dev/node';
import { loadSampleHousehold } from '@/dev/sample';
import { urlOf, visitsIn } from '@/dev/sample/visits';
import { texts } from '@/locales';
import { openBook } from '@/services/book';
import { display } from '@/services/device/display';
import { TabBar } from '@/components/frame/TabBar';

import { App } from './App';
import * as screens from './screens';

jest.useFakeTimers();

let mockCrashing = false;
jest.mock('./money/Categories', () => ({
  Categories(props) {
    if (mockCrashing) throw new Error('crash');
    return jest.requireActual('./money/Categories').Categories(props);
  },
}));

const failed = texts.errors.screenFailed.ta;
const press = async (text) => fireEventAsync.press(await screen.findByRole('button', { name: text.ta }));

let device, visits, errors;

async function launch() {
  render(<App device={device} />);
  await screen.findByLabelText(texts.home.quickAdd.ta);
  const stack = screen.UNSAFE_getByType(TabBar).props.navigation.getParent();
  return async ({ screen: name, params }) => {
    const routes =
      name === 'Tabs'
        ? [{ name, params }]
        : [
            { name: 'Tabs', key: 'under' },
            { name, params },
          ];
    await act(async () => stack.dispatch(CommonActions.reset({ index: routes.length - 1, routes })));
    // A failed `toHaveLength` would print the elements at each try, which takes longer than the render.
    await waitFor(() => expect(screen.queryAllByTestId('loading').length).toBe(0));
  };
}

beforeAll(async () => {
  device = { ...createNodeDevice({ now: '2027-01-20T09:41:00' }), display };
  const book = await openBook(device);
  await loadSampleHousehold(book);
  visits = await book.exclusive(({ query }) => visitsIn(query));
  await book.close();
});
beforeEach(() => {
  errors = jest.spyOn(console, 'error');
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => device.removeFolder());

test('every route renders', async () => {
  expect([...new Set(visits.map((link) => link.screen))].sort()).toEqual(Object.keys(screens).sort());
  const open = await launch();
  for (const link of visits) {
    await open(link);
    const seen = { titled: screen.queryAllByRole('heading').length > 0, failed: !!screen.queryByText(failed) };
    expect([urlOf(link), seen]).toEqual([urlOf(link), { titled: true, failed: false }]);
  }
  expect(errors).not.toHaveBeenCalled();
});

test('the back button closes a sheet, and only then is left to the navigator', async () => {
  await launch();
  await press(texts.home.quickAdd);
  expect(screen.getByText(texts.home.quickAddTitle.ta)).toBeTruthy();
  const taken = [];
  for (let presses = 0; presses < 2; presses++) await act(async () => void taken.push(device.lifecycle.back()));
  expect([taken, screen.queryByText(texts.home.quickAddTitle.ta)]).toEqual([[true, false], null]);
});

test('a crash in one screen shows a way back, to a form that still holds what was typed', async () => {
  errors.mockImplementation(() => {});
  mockCrashing = true;
  await (
    await launch()
  )({ screen: 'TransactionForm' });
  await fireEventAsync.changeText(screen.getByLabelText(texts.common.amount.ta), '250');
  await press(texts.money.otherCategory);
  await press(texts.money.editCategories);
  await screen.findByText(failed);
  await press(texts.common.back);
  expect(await screen.findByDisplayValue('250')).toBeTruthy();
});
