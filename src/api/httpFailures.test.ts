import { createHttpStatusError } from './httpFailures';

function createWriteError(status: number, headers = {}) {
  const response = { status, headers, setCookies: [], body: '', isTruncated: false };
  return createHttpStatusError(response, 'https://notebook.google.com/', true);
}

test.each([502, 504])('a write can still commit after HTTP %i', status => {
  expect(createWriteError(status)).toMatchObject({ isOutcomeUnknown: true, isSettled: false });
});

test.each([
  [{ 'retry-after': '12' }, 12_000],
  [
    { 'retry-after': 'Mon, 11 Jan 2027 09:01:00 GMT', date: 'Mon, 11 Jan 2027 09:00:00 GMT' },
    60_000,
  ],
  [{ 'retry-after': 'soon' }, null],
  [{}, null],
])('reads the headers %j as a delay of %s ms', (headers, retryAfterMs) => {
  expect(createWriteError(429, headers).retryAfterMs).toBe(retryAfterMs);
});
