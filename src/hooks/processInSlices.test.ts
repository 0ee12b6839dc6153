import { processInSlices } from './processInSlices';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('processes every item in order before it completes', async () => {
  const processItem = jest.fn();

  await new Promise((resolve) => processInSlices(['a', 'b'], processItem, resolve));

  expect(processItem.mock.calls).toEqual([['a'], ['b']]);
});

test('other work runs after a slow item', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const events = [];
  function processSlowly(item) {
    nowMs += 100;
    events.push(item);
    void Promise.resolve().then(() => events.push('other work'));
  }

  await new Promise((resolve) => processInSlices(['a', 'b'], processSlowly, resolve));

  expect(events).toEqual(['a', 'other work', 'b', 'other work']);
});

test('cancelling leaves the remaining items unprocessed', () => {
  jest.useFakeTimers();
  const processItem = jest.fn();

  const cancel = processInSlices(['a'], processItem);
  cancel();
  jest.runAllTimers();

  expect(processItem).not.toHaveBeenCalled();
});
