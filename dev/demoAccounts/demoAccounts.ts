import type { AccountSeed } from '../../test/fakeProvider/accountData';
import { LARGE_ACCOUNT } from './largeAccount';
import { STUDENT_ACCOUNT } from './studentAccount';

export type DemoAccountId = 'student' | 'large' | 'empty';

export const DEMO_ACCOUNTS: AccountSeed[] = [
  STUDENT_ACCOUNT,
  LARGE_ACCOUNT,
  { id: 'empty', label: 'Empty account', description: 'No notebooks yet' },
];
