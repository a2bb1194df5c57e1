import { buildDrill, buildListeningDrill } from '@test/factories/drills';

import { formatByteSize, summarizeDownload } from './downloads';

test.each([
  [1, 'en', '1\u00a0KB'],
  [999_000, 'en', '999\u00a0KB'],
  [999_001, 'en', '1\u00a0MB'],
  [1_440_000, 'es', '1,4\u00a0MB'],
])('%i bytes in %s read %s', (byteCount, locale, expectedText) => {
  expect(formatByteSize(byteCount, locale)).toBe(expectedText);
});

test('progress counts stored drills and the bytes received', () => {
  const transfers = { 'listening-hall': { status: 'downloading', byteCount: 240_000 } };

  const summary = summarizeDownload(
    [buildDrill(), buildListeningDrill()],
    [buildDrill()],
    transfers,
  );

  expect(summary).toEqual({ status: 'downloading', progress: 0.5 });
});
