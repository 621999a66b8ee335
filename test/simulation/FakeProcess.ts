import { waitForDelay, type Clock } from '../../src/platform/clock';
import type { HttpRequest } from '../../src/platform/httpClient';
import type { Services } from '../../src/platform/services';
import type { FakeServices } from '../fakes/createFakeServices';

export interface ProcessFaults {
  /** Asked before and after every asynchronous call to the device. */
  shouldKill(): boolean;
  shouldFailWrite(): boolean;
  getStorageLatencyMs(): number;
}

type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

/**
 * One run of the app on a device. After `kill`, none of its calls starts or returns and none of its
 * timers fires, as if the system had ended the process at that `await`.
 */
export class FakeProcess {
  readonly services: Services;
  isKilled = false;
  private readonly device: FakeServices;
  private readonly faults: ProcessFaults;
  private readonly requestControllers = new Set<AbortController>();

  constructor(device: FakeServices, faults: ProcessFaults) {
    this.device = device;
    this.faults = faults;
    this.services = {
      ...device,
      clock: this.createClock(),
      fileSystem: this.wrapService(device.fileSystem, ['writeText', 'appendBytes', 'copyFile']),
      keyValueStore: this.wrapService(device.keyValueStore, ['setMany', 'removeMany']),
      secureStore: this.wrapService(device.secureStore, []),
      httpClient: {
        requestText: request => this.sendRequest(request, device.httpClient.requestText),
        requestBytes: request => this.sendRequest(request, device.httpClient.requestBytes),
      },
    };
  }

  /** Connections close. A request that has reached the provider can still commit. */
  kill() {
    this.isKilled = true;
    this.requestControllers.forEach(controller => controller.abort());
  }

  private async passKillPoint() {
    if (!this.isKilled && this.faults.shouldKill()) {
      this.kill();
    }
    if (this.isKilled) {
      await new Promise(() => {});
    }
  }

  private async runCall<Result>(call: () => Promise<Result>) {
    await this.passKillPoint();
    try {
      return await call();
    } finally {
      await this.passKillPoint();
    }
  }

  private createClock(): Clock {
    const { clock } = this.device;
    const launchedAt = clock.getMonotonicTime();
    return {
      getTime: () => clock.getTime(),
      getMonotonicTime: () => clock.getMonotonicTime() - launchedAt,
      setTimer: (callback, delayMs) => clock.setTimer(() => this.isKilled || callback(), delayMs),
    };
  }

  private wrapService<Service extends object>(service: Service, writeMethodNames: string[]) {
    const callMethod = async (name: string, args: unknown[]) => {
      const latencyMs = this.faults.getStorageLatencyMs();
      if (latencyMs > 0) {
        await waitForDelay(this.device.clock, latencyMs);
      }
      return this.runCall(() => {
        if (writeMethodNames.includes(name) && this.faults.shouldFailWrite()) {
          throw new Error(`The schedule failed this call of ${name}`);
        }
        return (service as Record<string, AsyncMethod>)[name](...args);
      });
    };
    return new Proxy(service, {
      get:
        (_, name: string) =>
        (...args: unknown[]) =>
          callMethod(name, args),
    });
  }

  private sendRequest<Response>(
    request: HttpRequest,
    send: (request: HttpRequest) => Promise<Response>,
  ) {
    return this.runCall(async () => {
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      this.requestControllers.add(controller);
      request.signal?.addEventListener('abort', abortRequest);
      if (request.signal?.aborted || this.isKilled) {
        abortRequest();
      }
      try {
        return await send({ ...request, signal: controller.signal });
      } finally {
        this.requestControllers.delete(controller);
        request.signal?.removeEventListener('abort', abortRequest);
      }
    });
  }
}
