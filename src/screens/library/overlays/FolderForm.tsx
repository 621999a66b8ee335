import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/layout';
import { DialogActions } from '../../../components/overlay/Dialog';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { isValidFolderName } from '../../../library/folderRules';
import { FOLDER_TINTS, type FolderTint } from '../../../library/layout';
import type { FolderInput } from '../../../library/layoutEdits';
import { layout, radii } from '../../../theme/tokens';
import { FolderIcon } from '../../shared/FolderIcon';

/** The negative margin fits six full-size targets on a 320-point screen. */
const Swatches = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-evenly;
  margin: 0px -12px;
`;

const Swatch = styled(Touchable)<{ $isSelected: boolean }>`
  align-items: center;
  justify-content: center;
  width: ${layout.minTargetSize}px;
  height: ${layout.minTargetSize}px;
  border-radius: ${radii.selection}px;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

interface TintPickerProps {
  value: FolderTint;
  onChange: (tint: FolderTint) => void;
}

function TintPicker({ value, onChange }: TintPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column $gap={6}>
      <AppText aria-hidden variant="label" color="textSupporting">
        {t('library.folderDialog.color')}
      </AppText>
      <Swatches role="radiogroup" aria-label={t('library.folderDialog.color')}>
        {FOLDER_TINTS.map(tint => (
          <Swatch
            key={tint}
            role="radio"
            aria-label={t(`library.folderDialog.tints.${tint}`)}
            aria-checked={tint === value}
            onPress={() => onChange(tint)}
            $isSelected={tint === value}
          >
            <FolderIcon tint={tint} />
          </Swatch>
        ))}
      </Swatches>
    </Column>
  );
}

interface FolderFormProps {
  initialValue: FolderInput;
  /** A subfolder shows the tint of its top-level ancestor. */
  isSubfolder: boolean;
  confirmLabel: string;
  onSubmit: (input: FolderInput) => void;
  onCancel: () => void;
}

export function FolderForm(props: FolderFormProps): ReactElement {
  const { initialValue, isSubfolder, confirmLabel, onSubmit, onCancel } = props;
  const { t } = useTranslation();
  const [name, setName] = useState(initialValue.name);
  const [tint, setTint] = useState(initialValue.tint);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = isValidFolderName(name);
  const showsError = !isValid && (wasSubmitted || name.trim() !== '');

  function submitForm(): void {
    setWasSubmitted(true);
    if (isValid) {
      onSubmit({ name, tint });
    }
  }

  return (
    <>
      <TextField
        label={t('library.folderDialog.name')}
        value={name}
        error={showsError ? t('library.rules.invalidName') : null}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={submitForm}
      />
      {!isSubfolder && <TintPicker value={tint} onChange={setTint} />}
      <DialogActions confirmLabel={confirmLabel} onConfirm={submitForm} onCancel={onCancel} />
    </>
  );
}
