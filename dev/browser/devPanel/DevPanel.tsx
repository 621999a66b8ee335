import { useStore } from 'zustand';
import type { PreviewControls } from '../createPreviewControls';
import { ActivitySection } from './ActivitySection';
import './devPanel.css';
import { Actions, Choice, Section, Toggle } from './panelControls';
import { ProviderSection } from './ProviderSection';
import { ShareSection } from './ShareSection';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const STORE_OUTCOMES = ['success', 'cancelled', 'unavailable', 'failed', 'slow'] as const;

function PhoneSection({ controls }: { controls: PreviewControls }) {
  const state = useStore(controls.deviceStore);
  const { setState } = controls.deviceStore;
  const reloadPage = (): void => location.reload();
  return (
    <Section title="Phone">
      <Toggle
        label="Offline"
        isOn={!state.isOnline}
        onChange={isOffline => setState({ isOnline: !isOffline })}
      />
      <Toggle label="Wi-Fi" isOn={state.isWifi} onChange={isWifi => setState({ isWifi })} />
      <Toggle
        label="App in background"
        isOn={!state.isForeground}
        onChange={isBackground => setState({ isForeground: !isBackground })}
      />
      <Toggle
        label="Disk full"
        isOn={state.isDiskFull}
        onChange={isDiskFull => setState({ isDiskFull })}
      />
      <Actions
        actions={{
          '+1 minute': () => controls.advanceTime(MINUTE_MS),
          '+8 days': () => controls.advanceTime(8 * DAY_MS),
          Restart: reloadPage,
          Reinstall: () => controls.removeAppData().then(reloadPage),
          'Reset everything': () => controls.removeAllData().then(reloadPage),
        }}
      />
    </Section>
  );
}

function StoreSection({ controls }: { controls: PreviewControls }) {
  const storeOutcome = useStore(controls.deviceStore, state => state.storeOutcome);
  const { clock } = controls.services;
  return (
    <Section title="Store">
      <Choice
        label="Store answers"
        value={storeOutcome}
        options={STORE_OUTCOMES}
        onChange={outcome => controls.deviceStore.setState({ storeOutcome: outcome })}
      />
      <Actions
        actions={{
          'Set free': () => controls.setPlan(null),
          'Set monthly': () => controls.setPlan('monthly'),
          'Set yearly': () => controls.setPlan('yearly'),
          'Pro for 1 minute': () => controls.setPlan('monthly', clock.getTime() + MINUTE_MS),
        }}
      />
    </Section>
  );
}

export function DevPanel({ controls }: { controls: PreviewControls }) {
  return (
    <>
      <header>
        <img src="/icon.svg" alt="" />
        <div>
          <h1>Sheaf preview</h1>
          <p>The real app on a simulated phone. Nothing leaves this computer.</p>
        </div>
      </header>
      <div className="sections">
        <PhoneSection controls={controls} />
        <ShareSection controls={controls} />
        <ProviderSection />
        <StoreSection controls={controls} />
        <ActivitySection controls={controls} />
      </div>
    </>
  );
}
