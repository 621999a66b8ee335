import { createPage, PAGE_URL } from '../../test/article/pages';
import { FakeClock, flushPromises } from '../../test/fakes/FakeClock';
import { EXTRACTION_TIMEOUT_MS } from './articleLimits';
import { extractArticle } from './extractArticle';
import { createExtractionMonitor } from './extractionMonitor';

test('stops an extraction that exceeds the timeout between two pauses', async () => {
  const clock = new FakeClock();
  const { checkDeadline } = createExtractionMonitor(clock);
  await clock.advanceTime(EXTRACTION_TIMEOUT_MS + 1);
  const monitor = { checkDeadline, yieldThread: async () => {} };
  await expect(extractArticle(createPage(''), PAGE_URL, monitor)).rejects.toMatchObject({
    code: 'pageTooLarge',
  });
});

test('waits for a timer after a long step', async () => {
  const clock = new FakeClock();
  const monitor = createExtractionMonitor(clock);
  await clock.advanceTime(100);
  const onResume = jest.fn();
  monitor.yieldThread().then(onResume);
  await flushPromises();
  expect(onResume).not.toHaveBeenCalled();
  await clock.advanceTime(0);
  expect(onResume).toHaveBeenCalled();
});

test('stops a cancelled extraction', async () => {
  const monitor = createExtractionMonitor(new FakeClock(), AbortSignal.abort());
  await expect(extractArticle(createPage(''), PAGE_URL, monitor)).rejects.toMatchObject({
    code: 'cancelled',
  });
});
