import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { waitForDelay, type Clock } from '../../src/platform/clock';
import type { NetworkMonitor } from '../../src/platform/deviceServices';
import type { FileSystem } from '../../src/platform/fileSystem';
import {
  HttpError,
  type HttpClient,
  type HttpErrorCode,
  type HttpRequest,
  type HttpResponse,
} from '../../src/platform/httpClient';
import {
  decodeBody,
  type FakeBody,
  type FakeRequest,
  type FakeResponse,
  type Transport,
} from './fakeHttp';
import { createFakeNetwork, type FakePages } from './fakeNetwork';
import type { FakeProvider } from './FakeProvider';

const PROGRESS_STEP_COUNT = 20;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

interface Dependencies {
  clock: Clock;
  fileSystem: FileSystem;
  networkMonitor: NetworkMonitor;
}

function encodeBody(body: FakeBody) {
  return typeof body === 'string' ? utf8fromStringLoose(body) : body;
}

function limitBody(request: HttpRequest, response: FakeResponse): HttpResponse<FakeBody> {
  const { bodyContentTypes, maxResponseBytes } = request;
  const contentType = response.headers['content-type']?.toLowerCase();
  if (contentType && bodyContentTypes?.every(prefix => !contentType.startsWith(prefix))) {
    return { ...response, body: '', isTruncated: false };
  }
  if (response.body.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxResponseBytes) {
    return { ...response, isTruncated: false };
  }
  const bytes = encodeBody(response.body);
  const isTruncated = bytes.length > maxResponseBytes;
  return { ...response, body: bytes.subarray(0, maxResponseBytes), isTruncated };
}

/** The `HttpClient` contract over any `Transport`. */
export class FakeHttpClient implements HttpClient {
  /** Every request that left the device. */
  readonly requests: FakeRequest[] = [];
  /** The time that a file body takes to send. At 0, no timer is used. */
  uploadDurationMs = 0;
  private readonly transport: Transport;
  private readonly dependencies: Dependencies;

  constructor(transport: Transport, dependencies: Dependencies) {
    this.transport = transport;
    this.dependencies = dependencies;
  }

  requestText = async (request: HttpRequest) => {
    const response = await this.runExchange(request);
    return { ...response, body: decodeBody(response.body) };
  };

  requestBytes = async (request: HttpRequest) => {
    const response = await this.runExchange(request);
    return { ...response, body: encodeBody(response.body) };
  };

  private async runExchange(request: HttpRequest) {
    const { clock, networkMonitor } = this.dependencies;
    if (request.signal?.aborted) {
      throw new HttpError('cancelled');
    }
    if (!networkMonitor.getStatus().isOnline) {
      throw new HttpError('notSent');
    }

    let hasEnded = false;
    let interrupt: (code: HttpErrorCode) => void;
    const interruption = new Promise<never>((_, reject) => {
      interrupt = code => reject(new HttpError(code));
    });
    const cancelRequest = () => interrupt('cancelled');
    request.signal?.addEventListener('abort', cancelRequest);
    const cancelTimeout = clock.setTimer(() => interrupt('timeout'), request.timeoutMs);
    const unsubscribe = networkMonitor.subscribe(() => {
      if (!networkMonitor.getStatus().isOnline) {
        interrupt('connectionLost');
      }
    });

    try {
      const result = await Promise.race([this.sendRequest(request, () => hasEnded), interruption]);
      if (result === 'noResponse') {
        return await interruption;
      }
      if (typeof result === 'string') {
        throw new HttpError(result);
      }
      return limitBody(request, result);
    } finally {
      hasEnded = true;
      request.signal?.removeEventListener('abort', cancelRequest);
      cancelTimeout();
      unsubscribe();
    }
  }

  private async sendRequest(request: HttpRequest, hasEnded: () => boolean) {
    const { method, url, body } = request;
    const headers = Object.fromEntries(
      Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
    );
    const content = body?.kind === 'file' ? await this.readFile(body.path) : (body?.text ?? '');
    const sentRequest = { method, url, headers, body: content };
    this.requests.push(sentRequest);
    if (body?.kind === 'file') {
      await this.reportUploadProgress(request, content.length, hasEnded);
    }
    // An upload that was interrupted never reaches its handler.
    return hasEnded() ? 'connectionLost' : this.transport(sentRequest);
  }

  private async readFile(path: string) {
    const { fileSystem } = this.dependencies;
    const byteCount = await fileSystem.getFileSize(path);
    if (byteCount === null) {
      throw new HttpError('notSent');
    }
    return fileSystem.readRange(path, 0, byteCount);
  }

  private async reportUploadProgress(
    request: HttpRequest,
    byteCount: number,
    hasEnded: () => boolean,
  ) {
    for (let step = 1; step <= PROGRESS_STEP_COUNT; step += 1) {
      if (this.uploadDurationMs > 0) {
        await waitForDelay(this.dependencies.clock, this.uploadDurationMs / PROGRESS_STEP_COUNT);
      }
      if (hasEnded()) {
        return;
      }
      request.onUploadProgress?.(Math.round((byteCount * step) / PROGRESS_STEP_COUNT), byteCount);
    }
  }
}

/** Returns a client that calls `provider` and serves `pages` in this process. */
export function createFakeHttpClient({
  provider,
  pages,
  ...dependencies
}: Dependencies & { provider: FakeProvider; pages?: FakePages }) {
  return new FakeHttpClient(createFakeNetwork(provider, pages), dependencies);
}
