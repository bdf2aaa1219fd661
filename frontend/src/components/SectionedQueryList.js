import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../theme/tokens';
import { QueryList, Section } from './ui';
import { useBottomInset } from './ui/bottomInset';

function buildRows(section) {
  const itemRows = section.items.map((item, index) => ({
    key: `${section.key}:${item.id}`,
    section,
    item,
    index,
  }));
  return [{ key: section.key, section }, ...itemRows];
}

function renderRow({ section, item, index }) {
  const { title, items, empty, hasCards, renderItem } = section;
  if (!item) {
    return (
      <View style={styles.spaced}>
        <Section title={title}>{items.length === 0 && empty}</Section>
      </View>
    );
  }
  const isLast = index === items.length - 1;
  const rowStyle = [styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow];
  return <View style={hasCards ? styles.spaced : rowStyle}>{renderItem(item)}</View>;
}

/**
 * A `QueryList` of `sections`, each `{ key, title, items, renderItem, empty, hasCards }`. Unless
 * they are cards, the items of a section look like one `ListCard` and still mount one by one.
 */
export default function SectionedQueryList({ sections, ...listProps }) {
  const bottomInset = useBottomInset();
  return (
    <QueryList
      data={sections.flatMap(buildRows)}
      renderItem={renderRow}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  spaced: { marginBottom: spacing.md },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
