import fc from 'fast-check';
import {
  createQueueHarness,
  ONE_PARAGRAPH_LIMITS,
  THREE_PARAGRAPHS,
  type QueueHarness,
} from '../../../test/queue/createQueueHarness';

const ACTIONS = {
  cancelJob: (harness: QueueHarness, jobId: string) => harness.queue.cancelJobs([jobId]),
  retryJob: (harness: QueueHarness, jobId: string) => harness.queue.retryJobs([jobId]),
  restartApp: (harness: QueueHarness) => harness.restartApp(),
  disconnect: (harness: QueueHarness) => harness.setOnline(false),
  reconnect: (harness: QueueHarness) => harness.setOnline(true),
};

const faultArbitrary = fc.record({
  fault: fc.constantFrom('hang', 'http500', 'commitLate', 'hangAfterCommit', 'slowResponse'),
  delayMs: fc.integer({ min: 0, max: 120_000 }),
});

const actionArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(ACTIONS) as Array<keyof typeof ACTIONS>)),
  waitMs: fc.integer({ min: 0, max: 130_000 }),
});

test('each part arrives once, in order, after any sequence of faults and actions', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(faultArbitrary, { maxLength: 3 }),
      fc.array(actionArbitrary, { maxLength: 8 }),
      async (faults, actions) => {
        const harness = await createQueueHarness();
        harness.settings.chunkLimits = ONE_PARAGRAPH_LIMITS;
        faults.forEach(fault => harness.fakeProvider.queueFault(fault));
        const jobId = await harness.sendText(THREE_PARAGRAPHS);
        for (const { name, waitMs } of actions) {
          await ACTIONS[name](harness, jobId);
          await harness.clock.advanceTime(waitMs);
        }

        await harness.setOnline(true);
        await harness.queue.retryJobs([jobId]);
        await harness.clock.advanceTime(3_600_000);

        expect(harness.getTexts().join('')).toBe(THREE_PARAGRAPHS);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
