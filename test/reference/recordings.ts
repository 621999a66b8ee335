import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface Recording {
  request: { method: 'GET' | 'POST'; url: string; headers: Record<string, string>; body: string };
  response: {
    status: number;
    headers: Record<string, string> & { 'set-cookie'?: string[] };
    body: string;
  };
}

const RECORDING_DIRECTORY = path.resolve(
  process.env.REFERENCE_DATA_DIRECTORY ?? '../shared/data',
  'recordings',
);

export function readRecording(name: string): Recording {
  return JSON.parse(readFileSync(path.join(RECORDING_DIRECTORY, `${name}.json`), 'utf8'));
}
