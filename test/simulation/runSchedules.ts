import type { ProviderClient, RemoteSource } from '../../src/api/providerTypes';
import { runSchedule, type ScheduleOptions, type ScheduleResult } from './runSchedule';

/** A schedule fails if any of these is above 0. */
const VIOLATION_NAMES = [
  'lostCount',
  'duplicatedCount',
  'unjustifiedUnconfirmedCount',
  'unfinishedJobCount',
  'misplacedSourceCount',
  'mistitledPartCount',
  'leakedRowCount',
] as const;

export function listSeeds(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Returns the sums over all schedules, and the seeds of those that failed. */
export async function runSchedules(seeds: number[], createOptions = (): ScheduleOptions => ({})) {
  const totals: Record<string, number> = {};
  const failedSeeds: number[] = [];
  for (const seed of seeds) {
    const result = await runSchedule(seed, createOptions());
    for (const [name, count] of Object.entries(result)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
    if (VIOLATION_NAMES.some(name => result[name] > 0)) {
      failedSeeds.push(seed);
    }
  }
  return { totals: totals as ScheduleResult, failedSeeds };
}

/**
 * Returns options that disable reconciliation from outside the queue: a read shows only the rows
 * whose add got a response, so every unknown outcome looks as if it had not committed.
 */
export function disableReconciliation(): ScheduleOptions {
  const returnedIds = new Set<string>();
  const recordSource = (source: RemoteSource) => {
    returnedIds.add(source.remoteId);
    return source;
  };
  const wrapProvider = (provider: ProviderClient): ProviderClient => ({
    ...provider,
    addText: (...args) => provider.addText(...args).then(recordSource),
    addLink: (...args) => provider.addLink(...args).then(recordSource),
    registerFile: (...args) => provider.registerFile(...args).then(recordSource),
    async getNotebook(...args) {
      const notebook = await provider.getNotebook(...args);
      const sources = notebook.sources.filter(({ remoteId }) => returnedIds.has(remoteId));
      return { ...notebook, sources };
    },
  });
  return { wrapProvider };
}
