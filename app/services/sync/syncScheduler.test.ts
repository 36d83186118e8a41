import { createSyncScheduler } from './syncScheduler';

const sync = jest.fn();
const createScheduler = () => createSyncScheduler(sync, jest.fn());

beforeEach(() => {
  jest.useFakeTimers();
  sync.mockReset().mockResolvedValue(undefined);
});

afterEach(() => jest.useRealTimers());

test('requests within one delay share a sync, and do not postpone it', async () => {
  const scheduler = createScheduler();

  scheduler.scheduleSync(['notes'], 500);
  await jest.advanceTimersByTimeAsync(400);
  scheduler.scheduleSync(['ticks'], 500);
  await jest.advanceTimersByTimeAsync(100);

  expect(sync.mock.calls).toEqual([[['notes', 'ticks']]]);
});

test('a request that falls due during a sync runs after it', async () => {
  sync.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1_000)));
  const scheduler = createScheduler();
  scheduler.scheduleSync(['notes'], 0);
  await jest.advanceTimersByTimeAsync(100);

  scheduler.scheduleSync(['ticks'], 0);
  await jest.advanceTimersByTimeAsync(800);
  expect(sync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(200);

  expect(sync).toHaveBeenLastCalledWith(['ticks']);
});

test('a failed sync is retried after growing delays', async () => {
  sync.mockRejectedValue(new Error('Offline'));

  createScheduler().scheduleSync(['notes'], 0);
  await jest.advanceTimersByTimeAsync(5_000 + 10_000 + 19_000);

  expect(sync).toHaveBeenCalledTimes(3);
});

test('a sync that fails after the scheduler has stopped is not retried', async () => {
  sync.mockRejectedValue(new Error('Offline'));
  const scheduler = createScheduler();
  scheduler.scheduleSync(['notes'], 500);

  scheduler.flush();
  scheduler.stop();
  await jest.runAllTimersAsync();

  expect(sync).toHaveBeenCalledTimes(1);
});
