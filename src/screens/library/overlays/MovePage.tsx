import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { SheetPage } from '../../../components/overlay/SheetPage';
import { useWorkspace } from '../../../context/RuntimeContext';
import { createMoveValidator } from '../../../library/folderRules';
import { getParentIds, type ItemRef } from '../../../library/layout';
import { buildDestinationRows, type FolderRow } from '../../../library/libraryRows';
import { FolderIcon } from '../../shared/FolderIcon';
import { IconSlot, RowButton } from '../rows/rowLayout';
import { useCommands } from '../useCommands';

/** A longer list opens at full height, and mounts only the rows near the screen. */
const MAX_COMPACT_ROW_COUNT = 12;

const OptionButton = styled(RowButton)`
  min-height: 48px;
`;

const Name = styled(AppText)`
  flex: 1;
  padding: 6px 0px;
`;

interface OptionProps {
  name: string;
  depth: number;
  icon: ReactNode;
  /** Why the items cannot move here. */
  note: string | null;
  onPress: () => void;
}

function Option({ name, depth, icon, note, onPress }: OptionProps): ReactElement {
  return (
    <OptionButton
      aria-label={note === null ? name : `${name}, ${note}`}
      disabled={note !== null}
      onPress={onPress}
      $depth={depth}
    >
      <IconSlot>{icon}</IconSlot>
      <Name weight="500" color={note === null ? 'textPrimary' : 'textSubtle'} numberOfLines={2}>
        {name}
      </Name>
      {note !== null && (
        <AppText variant="footnote" color="textSubtle">
          {note}
        </AppText>
      )}
    </OptionButton>
  );
}

export function MovePage({ items }: { items: ItemRef[] }): ReactElement {
  const { t } = useTranslation();
  const commands = useCommands();
  // A snapshot, so that the options do not change while the sheet closes.
  const [state] = useState(useWorkspace().library.store.getState);
  const parentIds = getParentIds(state, items);
  const validateMove = useMemo(() => {
    const folderIds = items.filter(item => item.kind === 'folder').map(item => item.id);
    return createMoveValidator(state, folderIds);
  }, [state, items]);
  const rows = buildDestinationRows(state.tree).filter(
    row => validateMove(row.folder.id) !== 'cycle',
  );

  function getOptionProps(folderId: string | null): Pick<OptionProps, 'note' | 'onPress'> {
    const onPress = (): void => commands.moveItems(items, { folderId });
    if (parentIds.every(parentId => parentId === folderId)) {
      return { onPress, note: t('library.moveSheet.current') };
    }
    return { onPress, note: validateMove(folderId) && t('library.moveSheet.tooDeep') };
  }

  const renderFolder = (row: FolderRow): ReactElement => (
    <Option
      key={row.key}
      name={row.folder.name}
      depth={row.depth}
      icon={<FolderIcon tint={row.tint} />}
      {...getOptionProps(row.folder.id)}
    />
  );
  const topLevelOption = (
    <Option
      name={t('library.noFolder')}
      depth={0}
      icon={<Icon name="library-outline" size={22} />}
      {...getOptionProps(null)}
    />
  );
  const isLong = rows.length > MAX_COMPACT_ROW_COUNT;

  return (
    <SheetPage
      title={t('library.moveSheet.title')}
      isFullHeight={isLong}
      footer={
        <Button
          label={t('library.actions.newFolder')}
          icon="add"
          variant="tonal"
          onPress={() => commands.startFolderCreation(null, items)}
        />
      }
    >
      {isLong ? (
        <BottomSheetFlatList
          data={rows}
          initialNumToRender={20}
          ListHeaderComponent={topLevelOption}
          renderItem={({ item }: { item: FolderRow }) => renderFolder(item)}
        />
      ) : (
        <>
          {topLevelOption}
          {rows.map(renderFolder)}
        </>
      )}
    </SheetPage>
  );
}
