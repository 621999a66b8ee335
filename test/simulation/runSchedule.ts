import type { Account } from '../../src/account/createAccount';
import type { ProviderClient } from '../../src/api/providerTypes';
import { PLAN_LIMITS } from '../../src/billing/planLimits';
import type { ImportQueue } from '../../src/imports/queue/importQueue';
import { isJobUnconfirmed } from '../../src/imports/queue/jobRules';
import { signIn, type FakeServices } from '../fakes/createFakeServices';
import { ACCOUNT_ID, createApp, createQueueDevice, NOTEBOOK_ID } from '../queue/createQueueHarness';
import { FakeProcess } from './FakeProcess';
import {
  countMisplacedSources,
  countMistitledParts,
  judgeContent,
  listSources,
} from './judgeResult';
import { pickFault } from './providerFaults';
import { Random } from './Random';
import { SimulatedUser } from './SimulatedUser';
import { createWorkload, SIMULATION_CHUNK_LIMITS, type Capture } from './workload';

const FAULTY_TURN_COUNT = 40;
const MAX_RECOVERY_TURN_COUNT = 120;
const RECOVERY_TURN_MS = 30_000;
/** Longer than any late commit, so that none is still pending when the result is judged. */
const FINAL_WAIT_MS = 400_000;

export interface ScheduleOptions {
  wrapProvider?: (provider: ProviderClient) => ProviderClient;
}

/** One seeded run: a period of faults, then a period without any, in which the queue must finish. */
class Schedule {
  private readonly random: Random;
  private readonly options: ScheduleOptions;
  private readonly device: FakeServices;
  private readonly captures: Capture[];
  private readonly user: SimulatedUser;
  private readonly allowsOutsideChanges: boolean;
  private readonly rates;
  private isFaulty = false;
  private process: FakeProcess | null = null;
  /** `null` while the app is launching. */
  private app: { account: Account; queue: ImportQueue } | null = null;
  private readonly changedNotebookIds = new Set<string>();
  private readonly unconfirmedJobIds = new Set<string>();
  private readonly unjustifiedJobIds = new Set<string>();
  private readonly deletableSourceIds = new Set<string | null>();
  private readonly counts = { killCount: 0, failedWriteCount: 0, offlineCount: 0 };

  constructor(seed: number, options: ScheduleOptions) {
    const random = new Random(seed);
    this.random = random;
    this.options = options;
    this.allowsOutsideChanges = random.nextBoolean(0.2);
    // A user who is asked about a link cannot tell its deliberate copies apart.
    const { captures, pages } = createWorkload(random, !this.allowsOutsideChanges);
    this.captures = captures;
    this.device = createQueueDevice({ pages, maxSourcesPerNotebook: 300 });
    this.user = new SimulatedUser(captures, random, this.device.fakeProvider.database);
    this.rates = {
      providerFault: random.pickItem([0.1, 0.3, 0.6]),
      kill: random.pickItem([0, 0.003, 0.015]),
      failedWrite: random.pickItem([0, 0.05, 0.2]),
      interference: random.pickItem([0, 0.1, 0.4]),
      storageLatency: random.pickItem([0, 0.5]),
    };
  }

  async runSchedule() {
    const { clock } = this.device;
    await this.setUpDevice();
    this.isFaulty = true;
    for (let turn = 0; turn < FAULTY_TURN_COUNT; turn += 1) {
      this.runFaultyTurn();
      await clock.advanceTime(
        this.random.nextInteger(0, this.random.pickItem([500, 3_000, 60_000])),
      );
    }
    this.isFaulty = false;
    for (let turn = 0; turn < MAX_RECOVERY_TURN_COUNT && !this.isFinished(); turn += 1) {
      this.runRecoveryTurn();
      await clock.advanceTime(RECOVERY_TURN_MS);
    }
    this.runRecoveryTurn();
    await clock.advanceTime(FINAL_WAIT_MS);
    return this.judgeResult();
  }

  private async setUpDevice() {
    const { device, random } = this;
    const { fakeProvider, fileSystem, httpClient, clock } = device;
    for (const { input, bytes } of this.captures) {
      if (input.kind === 'file' && bytes) {
        await fileSystem.storeFile(input.path, bytes);
      }
    }
    this.launchApp();
    await clock.advanceTime(1_000);
    httpClient.uploadDurationMs = random.pickItem([0, 4_000]);
    fakeProvider.processingDelayMs = random.pickItem([0, 3_000, 20_000]);
    fakeProvider.getLatencyMs = () => random.nextInteger(0, 1_500);
    fakeProvider.decideFault = ({ operation }) =>
      this.isFaulty ? pickFault(random, operation, this.rates.providerFault) : null;
  }

  private drawFault(rate: number, countName: keyof Schedule['counts']) {
    const hasFault = this.isFaulty && this.random.nextBoolean(rate);
    this.counts[countName] += Number(hasFault);
    return hasFault;
  }

  private launchApp() {
    const { device, random, rates } = this;
    const process = new FakeProcess(device, {
      shouldKill: () => this.drawFault(rates.kill, 'killCount'),
      shouldFailWrite: () => this.drawFault(rates.failedWrite, 'failedWriteCount'),
      getStorageLatencyMs: () =>
        random.nextBoolean(rates.storageLatency) ? random.nextInteger(1, 40) : 0,
    });
    this.process = process;
    this.app = null;
    const launchOptions = {
      ...this.options,
      getPlanLimits: () => PLAN_LIMITS.pro,
      getSettings: () => ({ chunkLimits: SIMULATION_CHUNK_LIMITS, holdsLargeFilesForWifi: false }),
    };
    createApp(process.services, launchOptions, account => signIn(device, account, ACCOUNT_ID))
      .then(async app => {
        await app.queue.load();
        await app.queue.removeOrphanFiles();
        app.queue.store.subscribe(() => this.observeJobs(app.queue));
        app.queue.start();
        this.app = app;
      })
      .catch(() => process.kill());
  }

  /** Returns the running app. If there is none, it launches one for a later turn. */
  private getApp() {
    if (this.process?.isKilled) {
      this.launchApp();
    }
    return this.app;
  }

  private signInIfNeeded(account: Account) {
    if (account.store.getState().status !== 'signedIn') {
      signIn(this.device, account, ACCOUNT_ID).catch(() => undefined);
    }
  }

  private runFaultyTurn() {
    const { device, random, rates, user } = this;
    const { isOnline } = device.networkMonitor.getStatus();
    if (isOnline ? this.drawFault(0.05, 'offlineCount') : random.nextBoolean(0.4)) {
      device.networkMonitor.setStatus({ isOnline: !isOnline });
    }
    if (random.nextBoolean(0.02)) {
      device.clock.startTime += random.nextInteger(-3_600_000, 3_600_000);
    }
    if (this.allowsOutsideChanges && random.nextBoolean(0.2)) {
      this.changeNotebookFromOutside();
    }
    // This kill hits an app that is idle or is waiting for a response.
    if (this.drawFault(rates.kill * 5, 'killCount')) {
      this.process?.kill();
    }

    const app = this.getApp();
    if (app === null) {
      return;
    }
    if (random.nextBoolean(0.02)) {
      app.account.signOut().catch(() => undefined);
    } else if (random.nextBoolean(0.5)) {
      this.signInIfNeeded(app.account);
    }
    user.sendCaptures(app.queue, random.pickItem([0, 0, 0, 1, 1, 5]));
    if (random.nextBoolean(rates.interference)) {
      user.interfereWithJob(app.queue);
    } else if (random.nextBoolean(0.15)) {
      user.continueJobs(app.queue);
    }
  }

  private runRecoveryTurn() {
    this.device.networkMonitor.setStatus({ isOnline: true });
    const app = this.getApp();
    if (app !== null) {
      this.signInIfNeeded(app.account);
      this.user.sendCaptures(app.queue, Infinity);
      this.user.continueJobs(app.queue);
    }
  }

  /** Adds or renames a source, as the user can on the web. */
  private changeNotebookFromOutside() {
    const { database } = this.device.fakeProvider;
    const newestSource = database.getNotebook(NOTEBOOK_ID).sources.at(-1);
    if (newestSource?.status === 'ready' && this.random.nextBoolean(0.5)) {
      newestSource.title = 'Renamed on the web';
    } else {
      database.addSource(NOTEBOOK_ID, { title: 'Added on the web', text: 'Unrelated text' });
    }
    this.changedNotebookIds.add(NOTEBOOK_ID);
  }

  private observeJobs(queue: ImportQueue) {
    const jobs = Object.values(queue.store.getState().jobs);
    for (const chunk of jobs.flatMap(job => job.chunks).filter(({ isAdopted }) => !isAdopted)) {
      this.deletableSourceIds.add(chunk.uploadedRemoteSourceId);
    }
    for (const job of jobs.filter(isJobUnconfirmed)) {
      this.unconfirmedJobIds.add(job.id);
      if (!this.changedNotebookIds.has(job.notebookRemoteId)) {
        this.unjustifiedJobIds.add(job.id);
      }
    }
  }

  private countUnfinishedJobs() {
    const jobs = Object.values(this.app?.queue.store.getState().jobs ?? {});
    return jobs.filter(job => job.state !== 'done').length;
  }

  private isFinished() {
    const isRunning = this.app !== null && !this.process?.isKilled;
    return isRunning && this.user.hasSentEverything() && this.countUnfinishedJobs() === 0;
  }

  private judgeResult() {
    const { captures, user } = this;
    const { database, receivedRequests } = this.device.fakeProvider;
    const keptCaptures = captures.filter(({ input }) => !user.deletedJobIds.has(input.id));
    const hasOutsideChanges = this.changedNotebookIds.size > 0;
    const unfinishedRows = listSources(database).filter(({ status }) => status === 'preparing');
    const leakedRowCount = unfinishedRows.filter(({ id }) =>
      this.deletableSourceIds.has(id),
    ).length;
    return {
      ...judgeContent(database, captures, user.deletedJobIds),
      unjustifiedUnconfirmedCount: this.unjustifiedJobIds.size,
      unfinishedJobCount: this.countUnfinishedJobs(),
      misplacedSourceCount: countMisplacedSources(database, captures, user.movedJobIds),
      mistitledPartCount: hasOutsideChanges ? 0 : countMistitledParts(database, keptCaptures),
      leakedRowCount,
      unconfirmedCount: this.unconfirmedJobIds.size,
      // Rows that the queue may not delete, because it learned their ids from a read.
      adoptedUnfinishedRowCount: unfinishedRows.length - leakedRowCount,
      jobCount: captures.length,
      sourceCount: captures.flatMap(({ markers }) => markers).length,
      providerFaultCount: receivedRequests.filter(({ fault }) => fault !== null).length,
      ...this.counts,
    };
  }
}

export type ScheduleResult = Awaited<ReturnType<Schedule['runSchedule']>>;

export function runSchedule(seed: number, options: ScheduleOptions = {}) {
  return new Schedule(seed, options).runSchedule();
}
