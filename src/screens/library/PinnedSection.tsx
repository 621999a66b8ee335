import { memo, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import styled from 'styled-components/native';
import { shallow } from 'zustand/shallow';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useContextMenu } from '../../components/overlay/ContextMenu';
import { SectionHeader } from '../../components/SectionHeader';
import { Surface } from '../../components/Surface';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/RuntimeContext';
import { buildPinnedRows, type ItemRow } from '../../library/libraryRows';
import { layout, radii } from '../../theme/tokens';
import { FolderIcon } from '../shared/FolderIcon';
import { LONG_PRESS_DELAY_MS } from './rows/rowLayout';
import { useItemText } from './rows/useItemText';
import { useItemActions } from './useItemActions';
import { useLibraryState } from './useLibraryState';

const CARD_WIDTH = 150;

const styles = StyleSheet.create({
  cards: { gap: 8, paddingHorizontal: layout.screenMargin, paddingTop: 4, paddingBottom: 4 },
  emoji: { fontSize: 20, lineHeight: 26 },
});

const CardButton = styled(Touchable)`
  flex-grow: 1;
  min-width: ${CARD_WIDTH}px;
  max-width: 220px;
  min-height: 78px;
  padding: 8px 12px;
  border-radius: ${radii.card}px;
`;

const IconRow = styled.View`
  justify-content: center;
  align-items: flex-start;
  height: 26px;
`;

function CardIcon({ row }: { row: ItemRow }): ReactElement {
  if (row.kind === 'folder') {
    return <FolderIcon tint={row.tint} />;
  }
  return row.notebook.emoji ? (
    <Text aria-hidden allowFontScaling={false} style={styles.emoji}>
      {row.notebook.emoji}
    </Text>
  ) : (
    <Icon name="journal-outline" />
  );
}

function Card({ row }: { row: ItemRow }): ReactElement {
  const { haptics } = useServices();
  const openMenu = useContextMenu();
  const buttonRef = useRef<View>(null);
  const { title, count } = useItemText(row);
  const actions = useItemActions(row, 'pinned');
  return (
    <Surface>
      <CardButton
        ref={buttonRef}
        aria-label={`${title}, ${count}`}
        feedback="fill"
        {...actions.accessibilityProps}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={() => {
          haptics.playEffect('impactMedium');
          openMenu(buttonRef.current, actions.listMenuItems());
        }}
        onPress={actions.openItem}
      >
        <IconRow>
          <CardIcon row={row} />
        </IconRow>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textSubtle" numberOfLines={1}>
          {count}
        </AppText>
      </CardButton>
    </Surface>
  );
}

const PinnedCard = memo(Card, (previous, next) => shallow(previous.row, next.row));

export function PinnedSection(): ReactElement | null {
  const { t } = useTranslation();
  const tree = useLibraryState(state => state.tree);
  const rows = useMemo(() => buildPinnedRows(tree), [tree]);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={t('library.sections.pinned')}>
      <SectionHeader title={t('library.sections.pinned')} />
      <FlatList
        horizontal
        data={rows}
        initialNumToRender={5}
        windowSize={3}
        renderItem={({ item }) => <PinnedCard row={item} />}
        contentContainerStyle={styles.cards}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}
