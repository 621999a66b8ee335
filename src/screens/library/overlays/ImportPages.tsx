import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Fill, Row, Separator } from '../../../components/layout';
import { SheetPage } from '../../../components/overlay/SheetPage';
import { useWorkspace } from '../../../context/RuntimeContext';
import { usePlanLimits } from '../../../hooks/usePlanLimits';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  previewLayoutFile,
  type LayoutFile,
  type LayoutFileError,
} from '../../../library/layoutFile';
import { useCommands } from '../useCommands';
import { SheetBody } from './SheetBody';

const CountFrame = styled(Row)`
  min-height: 44px;
  padding: 6px 0px;
`;

function CountRow({ label, count }: { label: string; count: number }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <>
      <Separator />
      <CountFrame accessible $gap={12}>
        <Fill>
          <AppText>{label}</AppText>
        </Fill>
        <AppText weight="600" isTabular>
          {formatNumber(count)}
        </AppText>
      </CountFrame>
    </>
  );
}

export function ImportPreviewPage({ file }: { file: LayoutFile }): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const commands = useCommands();
  const limits = usePlanLimits();
  const preview = useMemo(
    () => previewLayoutFile(library.store.getState(), file, limits),
    [library, file, limits],
  );
  return (
    <SheetPage
      title={t('libraryTransfer.import.title')}
      footer={
        <Button
          label={t('libraryTransfer.import.apply')}
          onPress={() => commands.importLayout(file)}
        />
      }
    >
      <SheetBody>
        <AppText variant="callout" color="textSubtle">
          {t('libraryTransfer.import.intro')}
        </AppText>
        <View>
          <CountRow label={t('libraryTransfer.import.folders')} count={preview.folderCount} />
          <CountRow label={t('libraryTransfer.import.notebooks')} count={preview.notebookCount} />
          {preview.unknownNotebookCount > 0 && (
            <CountRow
              label={t('libraryTransfer.import.unknownNotebooks')}
              count={preview.unknownNotebookCount}
            />
          )}
        </View>
        {preview.removedFolderCount > 0 && (
          <Banner
            tone="warning"
            title={t('libraryTransfer.import.removedFolders', {
              count: preview.removedFolderCount,
            })}
            message={t('libraryTransfer.import.removedFoldersMessage')}
          />
        )}
        {preview.requiredFeature !== null && (
          <Banner
            title={t('libraryTransfer.import.needsPro')}
            message={t('libraryTransfer.import.needsProMessage', {
              maxFolderCount: limits.maxFolderCount,
            })}
          />
        )}
      </SheetBody>
    </SheetPage>
  );
}

export function ImportErrorPage({ error }: { error: LayoutFileError }): ReactElement {
  const { t } = useTranslation();
  const commands = useCommands();
  return (
    <SheetPage
      title={t('libraryTransfer.import.title')}
      footer={
        <Button
          label={t('libraryTransfer.import.chooseAnother')}
          onPress={commands.pickLayoutFile}
        />
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        title={t('libraryTransfer.import.failed')}
        message={t(`libraryTransfer.import.errors.${error.code}`, { fieldPath: error.fieldPath })}
      >
        <AppText variant="footnote" color="textSubtle">
          {t('libraryTransfer.import.unchanged')}
        </AppText>
      </EmptyState>
    </SheetPage>
  );
}
