import { app } from './app';
import { background } from './background';
import { common } from './common';
import { library } from './library';
import { libraryTransfer } from './libraryTransfer';
import { notebook } from './notebook';
import { paywall } from './paywall';
import { picker } from './picker';
import { queue } from './queue';
import { quickPanel } from './quickPanel';
import { settings } from './settings';
import { signIn } from './signIn';
import { sourceDetail } from './sourceDetail';
import { support } from './support';

export const en = {
  app,
  background,
  common,
  library,
  libraryTransfer,
  notebook,
  paywall,
  picker,
  queue,
  quickPanel,
  settings,
  signIn,
  sourceDetail,
  support,
};
