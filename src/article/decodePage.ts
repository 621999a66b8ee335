import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import sniffHtmlEncoding from 'html-encoding-sniffer';

export function decodePage(bytes: Uint8Array, contentType: string): string {
  const encoding = sniffHtmlEncoding(bytes, {
    transportLayerEncodingLabel: /charset\s*=\s*["']?([^\s"';]+)/i.exec(contentType)?.[1],
    defaultEncoding: 'UTF-8',
  });
  return legacyHookDecode(bytes, encoding);
}
