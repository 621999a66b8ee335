import { useState } from 'react';
import { FAULT_NAMES, type FaultName, type FaultRule } from '../../../test/fakeProvider/faults';
import { postProviderCommand } from '../createPreviewControls';
import { Actions, Choice, Section } from './panelControls';

const FAULT_SCOPES = {
  'the next add': {},
  'every add': { count: 'unlimited' },
  'the next refresh': { operations: ['listNotebooks'] },
  'every request': { operations: 'all', count: 'unlimited' },
} satisfies Record<string, Omit<FaultRule, 'fault'>>;
type FaultScope = keyof typeof FAULT_SCOPES;

export function ProviderSection() {
  const [fault, setFault] = useState<FaultName>('dropResponseAfterCommit');
  const [scope, setScope] = useState<FaultScope>('the next add');
  const [confirmation, setConfirmation] = useState('');

  async function runCommand(command: string, message: string, body?: FaultRule): Promise<void> {
    await postProviderCommand(command, body);
    setConfirmation(message);
  }

  return (
    <Section title="Provider">
      <Choice label="Fault" value={fault} options={FAULT_NAMES} onChange={setFault} />
      <Choice
        label="Applies to"
        value={scope}
        options={Object.keys(FAULT_SCOPES) as FaultScope[]}
        onChange={setScope}
      />
      <Actions
        actions={{
          'Apply fault': () =>
            runCommand('fault', `${fault} applies to ${scope}.`, { fault, ...FAULT_SCOPES[scope] }),
          'Remove faults': () => runCommand('clear-faults', 'No faults are left.'),
          'Revoke session': () => runCommand('revoke-sessions', 'The session is revoked.'),
        }}
      />
      <p>
        <output>{confirmation}</output>{' '}
        <a href="/dev/provider/state" target="_blank" rel="noreferrer">
          Provider data
        </a>
      </p>
    </Section>
  );
}
