import type { ExchangeResult, FakeRequest } from '../../test/fakeProvider/fakeHttp';
import { createFakeNetwork, type FakePages } from '../../test/fakeProvider/fakeNetwork';
import { FakeProvider, type FakeProviderOptions } from '../../test/fakeProvider/FakeProvider';
import { AdjustableClock } from '../AdjustableClock';
import { DEMO_ACCOUNTS } from '../demoAccounts/demoAccounts';
import { SAMPLE_PAGES } from '../samplePages/samplePages';
import { DEMO_SUPPORT_CHAT_URL, SUPPORT_CHAT_HTML } from '../supportChatPage';

type ProviderOptions = Partial<Omit<FakeProviderOptions, 'clock'>>;

/** Everything that the preview can reach: the fake provider and the sample pages. */
export class DemoBackend {
  readonly pages: FakePages = {
    ...SAMPLE_PAGES,
    [DEMO_SUPPORT_CHAT_URL]: { body: SUPPORT_CHAT_HTML },
  };
  clock = new AdjustableClock();
  provider: FakeProvider;
  private readonly providerOptions: ProviderOptions;

  constructor(providerOptions: ProviderOptions = {}) {
    this.providerOptions = providerOptions;
    this.provider = this.createProvider();
  }

  sendRequest(request: FakeRequest): Promise<ExchangeResult> {
    return createFakeNetwork(this.provider, this.pages)(request);
  }

  resetProvider(): void {
    this.clock = new AdjustableClock();
    this.provider = this.createProvider();
  }

  private createProvider(): FakeProvider {
    return new FakeProvider({
      clock: this.clock,
      accounts: DEMO_ACCOUNTS,
      ...this.providerOptions,
    });
  }
}
