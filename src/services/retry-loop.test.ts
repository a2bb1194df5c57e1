import { focusManager, onlineManager } from '@tanstack/react-query';

import { RetryLoop } from './retry-loop';

let controller: AbortController;

beforeEach(() => {
  controller = new AbortController();
});

afterEach(() => controller.abort());

async function startLoop(sendPendingWork) {
  const loop = new RetryLoop(sendPendingWork, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  return loop;
}

test('an offline loop first runs when the phone reconnects', async () => {
  const sendPendingWork = jest.fn();
  onlineManager.setOnline(false);
  await startLoop(sendPendingWork);
  expect(sendPendingWork).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendPendingWork).toHaveBeenCalledTimes(1);
});

test('returning to the foreground starts a run', async () => {
  const sendPendingWork = jest.fn();
  await startLoop(sendPendingWork);

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(sendPendingWork).toHaveBeenCalledTimes(2);
});

test('a requested run waits for the current one', async () => {
  let finishRun;
  const sendPendingWork = jest.fn(() => new Promise((resolve) => (finishRun = resolve)));
  const loop = await startLoop(sendPendingWork);

  loop.requestRun();
  await jest.advanceTimersByTimeAsync(0);
  expect(sendPendingWork).toHaveBeenCalledTimes(1);

  finishRun();
  await jest.advanceTimersByTimeAsync(0);
  expect(sendPendingWork).toHaveBeenCalledTimes(2);
});

test('the delay after each failure doubles, up to a minute', async () => {
  const startMs = Date.now();
  const runSeconds = [];
  await startLoop(async () => {
    runSeconds.push((Date.now() - startMs) / 1000);
    throw new Error('Request failed.');
  });

  await jest.advanceTimersByTimeAsync(183_000);

  expect(runSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('a success resets the delay to a second', async () => {
  const sendPendingWork = jest.fn().mockRejectedValue(new Error('Request failed.'));
  const loop = await startLoop(sendPendingWork);
  await jest.advanceTimersByTimeAsync(31_000);
  sendPendingWork.mockResolvedValueOnce(undefined);
  await loop.runNow();
  sendPendingWork.mockClear();

  loop.requestRun();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(sendPendingWork).toHaveBeenCalledTimes(2);
});

test('nothing runs after the signal is aborted', async () => {
  const sendPendingWork = jest.fn().mockRejectedValue(new Error('Request failed.'));
  const loop = await startLoop(sendPendingWork);

  controller.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  await expect(loop.runNow()).rejects.toThrow('The session has ended.');
  expect(sendPendingWork).toHaveBeenCalledTimes(1);
});
