import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature } from '../billing/planLimits';

export type TabParamList = {
  Library: undefined;
  Queue: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Notebook: { notebookRemoteId: string };
  SourceDetail: { jobId: string };
  Paywall: { feature?: ProFeature };
  Support: undefined;
  /** The stack presents a screen above a modal as a modal too. */
  Privacy: { isModal: true } | undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
