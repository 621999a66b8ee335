import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Fill, Row } from '../../components/layout';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { SheetPage } from '../../components/overlay/SheetPage';
import { SettingsRow } from '../../components/SettingsCard';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../context/RuntimeContext';
import { useFormatters } from '../../i18n/useFormatters';
import {
  BYTES_PER_MEGABYTE,
  DEFAULT_CHUNK_LIMITS,
  type ChunkLimits,
} from '../../settings/chunkLimits';
import {
  CHARACTER_LIMIT_RANGE,
  MEGABYTE_LIMIT_RANGE,
  parseLimit,
  type LimitRange,
} from '../../settings/parseLimit';
import { layout } from '../../theme/tokens';

interface LimitFieldProps {
  label: string;
  value: string;
  range: LimitRange;
  isInvalid: boolean;
  onChangeText: (value: string) => void;
}

function LimitField({ range, isInvalid, ...fieldProps }: LimitFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const bounds = { min: formatNumber(range.min), max: formatNumber(range.max) };
  return (
    <TextField
      {...fieldProps}
      inputMode="numeric"
      selectTextOnFocus
      hint={t('settings.split.range', bounds)}
      error={isInvalid ? t('settings.split.invalid', bounds) : null}
    />
  );
}

const Form = styled(Column)`
  padding: 0px ${layout.screenMargin}px 4px;
`;

interface SplitLimitFormProps {
  initialLimits: ChunkLimits;
  onSave: (limits: ChunkLimits) => void;
}

function SplitLimitForm({ initialLimits, onSave }: SplitLimitFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatLimits = (limits: ChunkLimits): { characters: string; megabytes: string } => ({
    characters: formatNumber(limits.maxCharacterCount),
    megabytes: formatNumber(limits.maxByteCount / BYTES_PER_MEGABYTE),
  });
  const [texts, setTexts] = useState(() => formatLimits(initialLimits));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const characterCount = parseLimit(texts.characters, CHARACTER_LIMIT_RANGE);
  const megabyteCount = parseLimit(texts.megabytes, MEGABYTE_LIMIT_RANGE);

  function submitForm(): void {
    setHasSubmitted(true);
    if (characterCount !== null && megabyteCount !== null) {
      onSave({
        maxCharacterCount: characterCount,
        maxByteCount: megabyteCount * BYTES_PER_MEGABYTE,
      });
    }
  }

  const buttons = (
    <Row $gap={8}>
      <Fill>
        <Button
          label={t('settings.split.reset')}
          variant="tonal"
          onPress={() => setTexts(formatLimits(DEFAULT_CHUNK_LIMITS))}
        />
      </Fill>
      <Fill>
        <Button label={t('common.save')} onPress={submitForm} />
      </Fill>
    </Row>
  );

  return (
    <SheetPage title={t('settings.split.title')} footer={buttons}>
      <Form $gap={16}>
        <AppText variant="callout" color="textSubtle">
          {t('settings.split.explanation')}
        </AppText>
        <LimitField
          label={t('settings.split.characters')}
          value={texts.characters}
          range={CHARACTER_LIMIT_RANGE}
          isInvalid={hasSubmitted && characterCount === null}
          onChangeText={characters => setTexts({ ...texts, characters })}
        />
        <LimitField
          label={t('settings.split.megabytes')}
          value={texts.megabytes}
          range={MEGABYTE_LIMIT_RANGE}
          isInvalid={hasSubmitted && megabyteCount === null}
          onChangeText={megabytes => setTexts({ ...texts, megabytes })}
        />
      </Form>
    </SheetPage>
  );
}

export function SplitLimitRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const limits = useStore(settings.store, state => state.chunkLimits);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="cut-outline"
        label={t('settings.split.title')}
        value={t('common.characterCount', { count: limits.maxCharacterCount })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SplitLimitForm
          initialLimits={limits}
          onSave={chunkLimits => {
            settings.updateSettings({ chunkLimits });
            setIsOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
