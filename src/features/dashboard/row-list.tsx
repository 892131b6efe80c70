import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text, TextField } from '@/components/ui';
import { foldText } from '@/i18n';
import { spacing } from '@/theme';

import { PagedList } from './paged-list';

const PAGE_SIZE = 8;

interface RowListProps<Item> {
  items: readonly Item[];
  emptyMessage: string;
  renderRow: (item: Item) => ReactNode;
}

/** A card of rows, shown a page at a time. */
export function RowList<Item extends { id: string }>(props: RowListProps<Item>) {
  const { items, emptyMessage, renderRow } = props;
  return (
    <Card isFlush>
      {items.length === 0 && (
        <Text color="textSecondary" align="center" style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      )}
      <PagedList
        items={items}
        pageSize={PAGE_SIZE}
        renderItem={(item, index) => (
          <View key={item.id}>
            {index > 0 && <Divider />}
            {renderRow(item)}
          </View>
        )}
      />
    </Card>
  );
}

interface SearchableListProps<Item> extends RowListProps<Item> {
  searchLabel: string;
  autoFocus?: boolean;
  getText: (item: Item) => string;
}

/** A RowList with a search field, which ignores case and accents, when it has several pages. */
export function SearchableList<Item extends { id: string }>(props: SearchableListProps<Item>) {
  const { items, searchLabel, autoFocus, getText, ...listProps } = props;
  const [text, setText] = useState('');
  const foldedText = foldText(text);
  const matchesText = (item: Item) => foldText(getText(item)).includes(foldedText);

  return (
    <>
      {(items.length > PAGE_SIZE || text !== '') && (
        <TextField
          label={searchLabel}
          isLabelHidden
          placeholder={searchLabel}
          icon="search"
          value={text}
          autoFocus={autoFocus}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setText}
        />
      )}
      <RowList {...listProps} items={foldedText === '' ? items : items.filter(matchesText)} />
    </>
  );
}

const styles = StyleSheet.create({ emptyMessage: { padding: spacing.xl } });
