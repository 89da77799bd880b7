import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Row, Stack } from '../../../../components/Layout';
import { colors, radius, space, tones } from '../../../../theme';
import { Picture } from './Picture';
import { Prose } from './Prose';
import { Table } from './Table';

const SECTIONS = {
  keyPoints: { icon: 'lightbulb', backgroundColor: colors.inset },
  whatToDo: { icon: 'task-alt', backgroundColor: tones.good.background },
};

function Heading({ block, headingRef }) {
  return (
    <Row style={!block.section && styles.heading}>
      {block.section && <Icon name={SECTIONS[block.section].icon} />}
      <Prose
        ref={headingRef}
        variant="heading"
        aria-level={block.level + 1}
        spans={block.spans}
        larger={block.level === 2 ? 4 : 1}
      />
    </Row>
  );
}

function List({ block }) {
  return (
    <Stack gap="sm" role="list">
      {block.items.map(({ marker, depth, spans }, index) => (
        <Row top key={index} role="listitem" style={{ paddingLeft: depth * space.lg }}>
          <Prose aria-hidden={marker === '•'} spans={[{ text: marker }]} style={styles.marker} />
          <Prose spans={spans} style={styles.grow} />
        </Row>
      ))}
    </Stack>
  );
}

const Paragraph = ({ block }) => <Prose selectable spans={block.spans} />;
const Quote = ({ block }) => <Prose selectable spans={block.spans} style={styles.quote} />;

const VIEWS = {
  heading: Heading,
  paragraph: Paragraph,
  quote: Quote,
  list: List,
  table: Table,
  picture: Picture,
};

// Blocks of one section sit edge to edge, and together draw its panel.
export const Block = memo(function Block({ blocks, index, spoken, headings }) {
  const block = blocks[index];
  const { section } = block;
  const BlockView = VIEWS[block.type];
  const opens = section && blocks[index - 1]?.section !== section;
  const closes = section && blocks[index + 1]?.section !== section;
  const panel = section && [styles.panel, { backgroundColor: SECTIONS[section].backgroundColor }];
  return (
    <View style={[panel, opens && styles.opens, closes && styles.closes]}>
      <View
        aria-current={spoken || undefined}
        testID={spoken ? 'spoken' : undefined}
        style={[styles.block, spoken && styles.spoken]}
      >
        <BlockView block={block} headingRef={(view) => void headings?.set(index, view)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  block: {
    marginHorizontal: -space.sm,
    padding: space.sm,
    paddingLeft: space.xs,
    borderLeftWidth: space.xs,
    borderColor: 'transparent',
  },
  spoken: { borderColor: colors.primary, backgroundColor: tones.advisory.background },
  panel: { paddingHorizontal: space.lg },
  opens: {
    marginTop: space.md,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  closes: {
    marginBottom: space.md,
    paddingBottom: space.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  heading: { paddingTop: space.md },
  marker: { flexShrink: 0, fontWeight: '700', color: colors.primary },
  grow: { flex: 1 },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.accent },
});
