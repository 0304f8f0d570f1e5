/** For tests that render nothing. Screen tests use `advanceSeconds`. */
export function advanceTimersBySeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}
