import './limitIdleDelay';
import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createRuntime } from '../../src/runtime/createRuntime';
import { createPreviewControls } from './createPreviewControls';
import { createWebPage } from './createWebPage';
import { DevPanel } from './devPanel/DevPanel';
import { emulatePhone } from './emulatePhone';
import { createBrowserDevice } from './services/createBrowserDevice';

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const appElement = document.getElementById('app')!;
  emulatePhone(appElement, {
    hasSystemBars: query.has('systemBars'),
    fontScale: Number(query.get('fontScale') ?? 1),
  });

  const device = await createBrowserDevice();
  const controls = createPreviewControls(device);
  const components = { WebPage: createWebPage(device) };
  const runtime = createRuntime(device.services);
  runtime.settings.store.subscribe(({ appearance }) => {
    // The system bars and the web view follow the app's theme.
    document.getElementById('phone')!.style.colorScheme = appearance === 'system' ? '' : appearance;
  });
  createRoot(appElement).render(<App runtime={runtime} components={components} />);
  createRoot(document.getElementById('dev-panel')!).render(<DevPanel controls={controls} />);
  window.sheafPreview = controls;
}

void startPreview();
