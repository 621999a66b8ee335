import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column, Fill, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Tile } from '../../components/Tile';
import { useWorkspace } from '../../context/RuntimeContext';
import { useFormatters } from '../../i18n/useFormatters';
import { formatFolderPath, getFolderChain, type Notebook } from '../../library/layout';
import { isNotebookInArchive } from '../../library/libraryTree';
import { FolderIcon } from '../shared/FolderIcon';
import { formatNotebookTitle } from '../shared/formatNotebookTitle';
import { useSourceUsage } from '../shared/useSourceUsage';

const FolderPath = styled(AppText)`
  flex-shrink: 1;
`;

const UsageLine = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 12px;
`;

/** Opening this screen updates `lastViewedAt`, so the label keeps the earlier time. */
function useOpenedLabel(notebook: Notebook): string | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const [lastViewedAt] = useState(notebook.lastViewedAt);
  if (lastViewedAt === null) {
    return null;
  }
  const time = formatRelativeTime(lastViewedAt);
  // These two are capitalized when they stand alone, so each has a sentence of its own.
  switch (time) {
    case t('common.time.justNow'):
      return t('notebook.openedJustNow');
    case t('common.time.yesterday'):
      return t('notebook.openedYesterday');
    default:
      return t('notebook.opened', { time });
  }
}

export function NotebookSummary({ notebook }: { notebook: Notebook }): ReactElement {
  const { t } = useTranslation();
  const { library } = useWorkspace();
  const { title, emoji, sourceCount, folderId } = notebook;
  const sourceLimit = useStore(
    library.store,
    ({ limits }) => limits?.maxSourcesPerNotebook ?? null,
  );
  const folders = useStore(
    library.store,
    useShallow(state => getFolderChain(state, folderId)),
  );
  const openedLabel = useOpenedLabel(notebook);
  const usage = useSourceUsage(sourceCount, sourceLimit);
  const isInArchive = useStore(library.store, ({ tree }) => isNotebookInArchive(tree, notebook));

  return (
    <Column $gap={14}>
      <Row $gap={14}>
        <Tile emoji={emoji} size={64} />
        <Fill>
          <Column $gap={3}>
            <AppText role="heading" variant="title" numberOfLines={5}>
              {formatNotebookTitle(t, title)}
            </AppText>
            {(folders[0] || isInArchive) && (
              <Row $gap={6}>
                {isInArchive && <Badge label={t('notebook.archived')} />}
                {folders[0] && (
                  <>
                    <FolderIcon tint={folders[0].tint} size={15} />
                    <FolderPath variant="footnote" color="textSubtle" numberOfLines={3}>
                      {formatFolderPath(folders.map(folder => folder.name))}
                    </FolderPath>
                  </>
                )}
              </Row>
            )}
          </Column>
        </Fill>
      </Row>
      <Column $gap={8}>
        <UsageLine>
          <AppText
            variant="footnote"
            weight="500"
            color={usage.isNearlyFull ? 'warning' : 'textSupporting'}
          >
            {usage.label}
          </AppText>
          <AppText variant="footnote" color="textSubtle">
            {openedLabel}
          </AppText>
        </UsageLine>
        {sourceLimit !== null && (
          <ProgressBar
            fraction={usage.fraction}
            color={usage.isNearlyFull ? 'warningIndicator' : 'accent'}
          />
        )}
      </Column>
    </Column>
  );
}
