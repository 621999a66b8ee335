/**
 * Runs the fault simulation: `npm run test:faults`. Seeds as arguments run only those schedules,
 * and `--without-reconciliation` shows what the simulation reports for a queue that retries blindly.
 *
 * The script bundles this file, because Node resolves `import()` in real time, which would make a
 * schedule depend on more than its seed.
 */
import { parseArgs } from 'node:util';
import { disableReconciliation, listSeeds, runSchedules } from './runSchedules';

const SCHEDULE_COUNT = 1_000;

async function runSimulation() {
  const { values, positionals } = parseArgs({
    options: { 'without-reconciliation': { type: 'boolean' } },
    allowPositionals: true,
  });
  const seeds = positionals.length > 0 ? positionals.map(Number) : listSeeds(SCHEDULE_COUNT);
  const createOptions = values['without-reconciliation'] ? disableReconciliation : undefined;
  const { totals, failedSeeds } = await runSchedules(seeds, createOptions);

  console.table(totals);
  console.log(`${seeds.length - failedSeeds.length} of ${seeds.length} schedules passed.`);
  if (failedSeeds.length > 0) {
    console.log(`First failed seeds: ${failedSeeds.slice(0, 20).join(' ')}`);
    process.exitCode = 1;
  }
}

void runSimulation();
