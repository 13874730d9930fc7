import { createNodeDevice } from '@/dev/node';

import { awaitGuest, joinHost } from './pairing';

describe('on a phone that asks for the local network', () => {
  let phone, screen, code, connect;

  beforeEach(async () => {
    phone = createNodeDevice();
    phone.script.set({ hasLocalNetworkSetting: true });
    screen = new AbortController();
    code = await new Promise((show) => awaitGuest(phone, show, screen.signal).catch(() => {}));
    connect = jest.spyOn(phone.peerLink, 'connect').mockRejectedValue(new Error('No route to host'));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  });

  afterEach(() => {
    screen.abort();
    jest.useRealTimers();
    phone.removeFolder();
  });

  const join = () => joinHost(phone, code, screen.signal).catch(({ fault }) => fault.key);

  it('the first scan pairs, however long the question takes to answer', async () => {
    const joining = join();
    phone.lifecycle.send('inactive');
    await jest.advanceTimersByTimeAsync(90_000);
    phone.lifecycle.send('active');
    connect.mockRestore();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await joining).toMatchObject({ role: 'guest' });
  });

  it('a failure names the permission', async () => {
    const joining = join();
    await jest.advanceTimersByTimeAsync(3000);
    expect(await joining).toBe('sync.localNetwork');
    expect(connect).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['cancelling', () => screen.abort()],
    ['leaving the app', () => phone.lifecycle.send('background')],
  ])('%s ends the tries', async (_, stop) => {
    const joining = join();
    phone.lifecycle.send('inactive');
    stop();
    await jest.advanceTimersByTimeAsync(5000);
    await joining;
    expect(connect).toHaveBeenCalledTimes(1);
  });
});
