import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';

interface InlineActionProps {
  label: string;
  onPress: () => void;
}

/** A text button that is as high as its label and has a full-size touch target. */
export function InlineAction({ label, onPress }: InlineActionProps): ReactElement {
  return (
    <Touchable hitSlop={15} onPress={onPress}>
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}
