import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { PlatformComponents } from '../components/platformComponents';
import { WebPage } from './WebPage';

export const nativeComponents: PlatformComponents = {
  WebPage,
  SheetTextInput: BottomSheetTextInput,
};
