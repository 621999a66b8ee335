import type { Fault, FaultName, Operation } from '../fakeProvider/faults';
import type { Random } from './Random';

const MAX_COMMIT_DELAY_MS = 120_000;
/** The backend has finished with a request that it answered, so only a read can lag behind. */
const MAX_VISIBILITY_DELAY_MS = 3_000;

const READ_FAULTS: FaultName[] = [
  'unreachable',
  'hang',
  'dropRequest',
  'http500',
  'http503',
  'http429',
  'status8',
  'status14',
  'http400',
  'http401',
  'status16',
  'revokeSession',
];

const WRITE_FAULTS: FaultName[] = [
  ...READ_FAULTS,
  'dropResponseAfterCommit',
  'dropResponseAfterCommit',
  'hangAfterCommit',
  'http500AfterCommit',
  'status9AfterCommit',
  'status13AfterCommit',
  'truncateResponseAfterCommit',
  'commitLate',
  'commitLate',
  'commitLate',
  'hangAndCommitLate',
  'http500AndCommitLate',
  'http504AndCommitLate',
  'slowResponse',
];

const FAULTS_BY_OPERATION: Partial<Record<Operation, FaultName[]>> = {
  getNotebook: READ_FAULTS,
  addText: [...WRITE_FAULTS, 'failProcessing'],
  addLink: [...WRITE_FAULTS, 'failProcessing'],
  registerFile: WRITE_FAULTS,
  startUpload: READ_FAULTS,
  finalizeUpload: [...WRITE_FAULTS, 'interruptUpload', 'failProcessing'],
  renameSource: WRITE_FAULTS,
  deleteSource: WRITE_FAULTS,
  bootstrap: ['unreachable', 'hang', 'http500', 'landingPage'],
  rotateCookies: ['unreachable', 'http500'],
};

/** Reads are far more frequent than writes, so they fail at a quarter of `faultRate`. */
export function pickFault(random: Random, operation: Operation, faultRate: number): Fault | null {
  const faultNames = FAULTS_BY_OPERATION[operation];
  const probability = operation === 'getNotebook' ? faultRate / 4 : faultRate;
  if (faultNames === undefined || !random.nextBoolean(probability)) {
    return null;
  }
  const fault = random.pickItem(faultNames);
  const maxDelayMs =
    fault === 'http500AndCommitLate' ? MAX_VISIBILITY_DELAY_MS : MAX_COMMIT_DELAY_MS;
  return {
    fault,
    delayMs: random.pickItem([maxDelayMs, random.nextInteger(2_000, maxDelayMs)]),
    retryAfterSeconds: random.nextInteger(1, 90),
  };
}
