import { useRef, useState } from 'react';
import { QUICK_PANEL_URL } from '../../../src/platform/deepLinks';
import { SAMPLE_PAGES } from '../../samplePages/samplePages';
import type { PreviewControls } from '../createPreviewControls';
import { readFileBytes } from '../services/browserDocuments';
import { Actions, Choice, Section } from './panelControls';

const SAMPLE_URLS = Object.keys(SAMPLE_PAGES);

export function ShareSection({ controls }: { controls: PreviewControls }) {
  const [text, setText] = useState('Shaded pavement stayed 11 °C cooler than the open lot.');
  const [url, setUrl] = useState(SAMPLE_URLS[0] ?? '');
  const fileInputRef = useRef<HTMLInputElement>(null);

  async function shareFiles(input: HTMLInputElement): Promise<void> {
    const files = await Promise.all(
      [...(input.files ?? [])].map(async file => ({
        name: file.name,
        mimeType: file.type || null,
        bytes: await readFileBytes(file),
      })),
    );
    input.value = '';
    await controls.shareContent({ files });
  }

  return (
    <Section title="Share from another app">
      <textarea
        aria-label="Text to share"
        rows={2}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Choice label="Sample link" value={url} options={SAMPLE_URLS} onChange={setUrl} />
      <Actions
        actions={{
          'Share text': () => controls.shareContent({ texts: [text] }),
          'Share link': () => controls.shareContent({ texts: [url] }),
          'Share files': () => fileInputRef.current?.click(),
          Shortcut: () => controls.openDeepLink(QUICK_PANEL_URL),
        }}
      />
      <input
        ref={fileInputRef}
        type="file"
        multiple
        hidden
        onChange={event => shareFiles(event.target)}
      />
    </Section>
  );
}
