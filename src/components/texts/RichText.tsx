import React from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListBlock, TextBlock } from '../../services/api';
import { palette, spacing } from '../../themes';
import RichTextSpans from './RichTextSpans';
import ThemedText from './ThemedText';

type Block = TextBlock | ListBlock;

function renderList({ items, ordered }: ListBlock): React.JSX.Element[] {
  return items.map((spans, index) => (
    <View key={index} role="listitem" style={styles.listItem}>
      <ThemedText variant="prose" color="success" style={styles.marker}>
        {ordered ? `${index + 1}.` : '•'}
      </ThemedText>
      <ThemedText selectable variant="prose" style={styles.itemText}>
        <RichTextSpans spans={spans} />
      </ThemedText>
    </View>
  ));
}

function renderBlock(block: Block, index: number): React.JSX.Element {
  switch (block.type) {
    case 'list':
      return (
        <View key={index} role="list" style={styles.list}>
          {renderList(block)}
        </View>
      );
    case 'heading':
      return (
        <ThemedText
          key={index}
          role="heading"
          variant="heading"
          style={styles.heading}
        >
          <RichTextSpans spans={block.spans} />
        </ThemedText>
      );
    default:
      return (
        <View key={index} style={block.type === 'quote' && styles.quote}>
          <ThemedText selectable variant="prose">
            <RichTextSpans spans={block.spans} />
          </ThemedText>
        </View>
      );
  }
}

/** Renders a formatted body as native text. No markup is ever interpreted. */
function RichText({ blocks }: { blocks: Block[] }): React.JSX.Element {
  return <View style={styles.blocks}>{blocks.map(renderBlock)}</View>;
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  heading: { marginTop: spacing.sm },
  quote: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    borderLeftWidth: 4,
    borderLeftColor: palette.accent,
  },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: spacing.lg, textAlign: 'center' },
  itemText: { flex: 1 },
});

export default RichText;
