import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type Text } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { layout, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Surface } from '../Surface';
import { Backdrop } from './Backdrop';
import { FadeIn } from './FadeIn';
import { Overlay, useOverlayFocus } from './Overlay';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 12, padding: 20 },
});

const Center = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: ${layout.screenMargin}px;
`;

const Card = styled(Surface)`
  flex-shrink: 1;
  width: 100%;
  max-width: 340px;
`;

function DialogTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText ref={useOverlayFocus<Text>()} role="heading" variant="headline">
      {title}
    </AppText>
  );
}

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Ends with `DialogActions`. Mounted only while open; keep input state in a component here. */
  children: ReactNode;
}

/** A tap outside does not close it, so that typed text is not lost by accident. */
export function Dialog({
  isOpen,
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay isOpen onClose={onClose}>
      <FadeIn style={StyleSheet.absoluteFill}>
        <Backdrop />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Center style={{ marginTop: insets.top, marginBottom: insets.bottom }}>
            <Card
              role="dialog"
              aria-modal
              aria-label={title}
              elevation="high"
              radius={radii.dialog}
            >
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <DialogTitle title={title} />
                {message !== undefined && (
                  <AppText variant="callout" color="textSubtle">
                    {message}
                  </AppText>
                )}
                {children}
              </ScrollView>
            </Card>
          </Center>
        </KeyboardAvoidingView>
      </FadeIn>
    </Overlay>
  );
}

const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
`;

/** Two buttons share a line while both labels fit. */
const ActionButton = styled(Button)`
  flex-grow: 1;
  min-width: 46%;
`;

interface DialogActionsProps {
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogActions({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isDisabled,
  isLoading,
  onConfirm,
  onCancel,
}: DialogActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <ActionButton
        label={cancelLabel ?? t('common.cancel')}
        variant="tonal"
        size="medium"
        onPress={onCancel}
      />
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'outlined' : 'filled'}
        color={isDestructive ? 'error' : undefined}
        size="medium"
        isDisabled={isDisabled}
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
}

type ConfirmDialogProps = Omit<DialogProps, 'children'> & Omit<DialogActionsProps, 'onCancel'>;

/** Calls `onClose` for both answers, before `onConfirm`. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  onClose,
  onConfirm,
  ...actionProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog isOpen={isOpen} title={title} message={message} onClose={onClose}>
      <DialogActions
        {...actionProps}
        onCancel={onClose}
        onConfirm={() => {
          onClose();
          onConfirm();
        }}
      />
    </Dialog>
  );
}
