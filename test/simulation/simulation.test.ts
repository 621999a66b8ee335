import { runSchedule } from './runSchedule';
import { disableReconciliation, listSeeds, runSchedules } from './runSchedules';

test('the first 40 fault schedules lose and duplicate nothing', async () => {
  const { failedSeeds } = await runSchedules(listSeeds(40));
  expect(failedSeeds).toEqual([]);
});

test('the simulation finds duplicates when reconciliation is disabled', async () => {
  const { totals } = await runSchedules(listSeeds(5), disableReconciliation);
  expect(totals.duplicatedCount).toBeGreaterThan(0);
});

test('a seed repeats its schedule exactly', async () => {
  expect(await runSchedule(7)).toEqual(await runSchedule(7));
});
