import { TextInput } from 'react-native-gesture-handler';
import type { PlatformComponents } from '../components/platformComponents';
import { WebPage } from './WebPage';

export const nativeComponents: PlatformComponents = {
  WebPage,
  // `BottomSheetTextInput` would move the sheet for the keyboard a second time.
  SheetTextInput: TextInput,
};
