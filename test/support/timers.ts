/** For tests that render nothing. Screen tests use `advanceSeconds`. */
export function advanceTimersBySeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

let stalledMs = 0;

/** Like `jest.useFakeTimers`, with a monotonic clock that `stallTimers` can move. */
export function installFakeTimers(now: string) {
  jest.useFakeTimers({ now: new Date(now) });
  const getTimerMs = performance.now.bind(performance);
  performance.now = () => getTimerMs() + stalledMs;
}

/** Lets `seconds` pass on the wall clock and the monotonic clock, and fires no timer. */
export function stallTimers(seconds: number) {
  stalledMs += seconds * 1000;
  jest.setSystemTime(Date.now() + seconds * 1000);
}
