import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppRegistry, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import buildConfig from '../../buildConfig.json';
import { createRandomId } from '../platform/createRandomId';
import type { Services } from '../platform/services';
import { systemClock } from '../platform/systemClock';
import { createAndroidClock } from './androidClock';
import { createBackgroundWork, HEADLESS_TASK_NAME } from './backgroundWork';
import {
  appLifecycle,
  clipboard,
  deepLinks,
  externalApps,
  haptics,
  readDeviceInfo,
  storeReview,
  webCookieStore,
} from './deviceServices';
import { createDocuments } from './documents';
import { createFileSystem, type FileSystemOptions } from './fileSystem';
import { createHttpClient } from './httpClient';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifications } from './notifications';
import { createPendingShares } from './pendingShares';
import { secureStore } from './secureStore';
import NativeBackgroundWork from './specs/NativeBackgroundWork';
import NativeHttpClient from './specs/NativeHttpClient';
import NativeShareInbox from './specs/NativeShareInbox';
import NativeTimerAndroid from './specs/NativeTimerAndroid';

const DATABASE_NAME = 'sheaf';

/** Call once per process: it registers the handlers for background events. */
export function createNativeServices(): Services {
  const { fs } = ReactNativeBlobUtil;
  // Both are private and excluded from backups. On Android, `DocumentDir` is `Context.filesDir`.
  const rootDirectory =
    Platform.OS === 'ios' ? `${fs.dirs.LibraryDir}/Application Support` : fs.dirs.DocumentDir;
  const resolvePath = (path: string) => `${rootDirectory}/data/${path}`;
  const fileOptions: FileSystemOptions = {
    fs,
    resolvePath,
    cacheDirectory: fs.dirs.CacheDir,
    createId: createRandomId,
  };
  const clock = NativeTimerAndroid ? createAndroidClock(NativeTimerAndroid) : systemClock;
  const backgroundWork = createBackgroundWork(NativeBackgroundWork);
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => backgroundWork.waitForWorkEnd);

  return {
    appLifecycle,
    backgroundWork,
    billingService: null,
    buildConfig,
    clipboard,
    clock,
    createId: createRandomId,
    deepLinks,
    deviceInfo: readDeviceInfo(),
    documents: createDocuments(fileOptions),
    externalApps,
    fileSystem: createFileSystem(fileOptions),
    haptics,
    httpClient: createHttpClient(NativeHttpClient, resolvePath, createRandomId),
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    networkMonitor: createNetworkMonitor(NetInfo),
    notifications: createNotifications(),
    pendingShares: createPendingShares({
      nativeModule: NativeShareInbox,
      fs,
      resolvePath,
      clock,
    }),
    secureStore,
    storeReview,
    webCookieStore,
  };
}
