import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { InlineAction } from '../../components/InlineAction';
import { Row, Separator } from '../../components/layout';
import { TextField } from '../../components/TextField';
import { isBlank, MAX_TITLE_LENGTH, type Draft } from '../../imports/drafts/draft';
import type { DraftEdit } from '../../imports/drafts/draftsTypes';
import { layout, typography } from '../../theme/tokens';

/** A native text input lays out all of its text, which freezes the screen above this length. */
const MAX_EDITABLE_LENGTH = 50_000;
const PREVIEW_LENGTH = 1000;
/** Below this width, the character count moves to its own line. */
const MIN_TITLE_WIDTH = 110;

interface DraftTextFieldProps {
  draft: Draft;
  canUseTitle: boolean;
  /** An empty text box takes less room when the draft is about links or files. */
  isCompact: boolean;
  onEdit: (edit: DraftEdit) => void;
}

const styles = StyleSheet.create({
  text: {
    minHeight: 108,
    maxHeight: 196,
    paddingTop: 12,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  compactText: { minHeight: 46 },
  title: {
    marginRight: 12,
    minHeight: layout.minTargetSize,
    fontSize: typography.callout.fontSize,
  },
});

const FooterRow = styled(Row)`
  flex-wrap: wrap;
`;

const FooterText = styled(AppText).attrs({ variant: 'footnote', color: 'textSubtle' })`
  flex-shrink: 1;
  padding: 6px 0px;
`;

const LongTextNote = styled(FooterText)`
  flex-grow: 1;
  flex-basis: 120px;
  margin-right: 12px;
`;

/** The text box, with the optional title and the character count on its last line. */
export function DraftTextField({
  draft,
  canUseTitle,
  isCompact,
  onEdit,
}: DraftTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isTooLongToEdit = draft.text.length > MAX_EDITABLE_LENGTH;

  const footer = (
    <>
      {isTooLongToEdit && (
        <FooterRow>
          <LongTextNote>{t('quickPanel.longText')}</LongTextNote>
          <InlineAction label={t('quickPanel.removeText')} onPress={() => onEdit({ text: '' })} />
        </FooterRow>
      )}
      <Separator />
      <FooterRow>
        <AppTextInput
          style={[styles.title, { minWidth: MIN_TITLE_WIDTH * fontScale }]}
          aria-label={t('quickPanel.title')}
          placeholder={t('quickPanel.titlePlaceholder')}
          value={draft.title}
          maxLength={MAX_TITLE_LENGTH}
          enterKeyHint="done"
          onChangeText={title => onEdit({ title })}
        />
        {draft.text !== '' && (
          <FooterText isTabular>
            {t('common.characterCount', { count: draft.text.length })}
          </FooterText>
        )}
        {draft.text === '' && draft.title !== '' && (
          <FooterText aria-hidden>{t('quickPanel.title')}</FooterText>
        )}
      </FooterRow>
    </>
  );

  return (
    <TextField
      label={t('quickPanel.text')}
      isLabelHidden
      placeholder={t('quickPanel.textPlaceholder')}
      multiline
      readOnly={isTooLongToEdit}
      value={isTooLongToEdit ? draft.text.slice(0, PREVIEW_LENGTH) : draft.text}
      hint={canUseTitle || isBlank(draft.title) ? undefined : t('quickPanel.titleUnused')}
      footer={footer}
      style={[styles.text, isCompact && draft.text === '' && styles.compactText]}
      onChangeText={text => onEdit({ text })}
    />
  );
}
