import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readingBlocks } from '../../../../domain/article.js';
import { contentsOf, readingMinutes } from '../../../../domain/articleText.js';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { colors, space } from '../../../theme';
import { useReading } from '../hooks/useReading';
import { moveFocus } from '../readerPlatform';
import { TOP } from '../readingPlace';
import { InformationNotice, ItemHeading } from './ItemHeading';
import { Block } from './reader/Block';
import { ReaderBar } from './reader/ReaderBar';
import { ContentsDialog, TextSizeDialog } from './reader/ReaderDialogs';

// A closing dialog hands focus back to its button, so the heading takes it just after.
const FOCUS_DELAY_MS = 150;
const untracked = () => {};

export function useBlocks({ kind, keyPoints, body, whatToDo }) {
  return useMemo(
    () => readingBlocks({ kind, keyPoints, body, whatToDo }),
    [kind, keyPoints, body, whatToDo],
  );
}

// Fills its parent and scrolls. Given only an `item`, even an unsaved one, it is a preview.
export function Reader(props) {
  const { item, startAt = 0, startLabel, report = untracked, onAsk, actions, footer } = props;
  const blocks = useBlocks(item);
  const minutes = useMemo(() => readingMinutes(blocks), [blocks]);
  const { place, voice, resumedAt, scrollProps } = useReading(blocks, startAt, report);
  const [headings] = useState(() => new Map());
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const measure = (index) => (event) => place.measure(index, event.nativeEvent.layout.height);

  function jumpTo(index) {
    close();
    place.goTo(index);
    setTimeout(() => headings.get(index) && moveFocus(headings.get(index)), FOCUS_DELAY_MS);
  }

  return (
    <View style={styles.reader}>
      <Screen {...scrollProps} testID="reader" style={styles.page}>
        <Stack testID="block" onLayout={measure(TOP)} style={styles.top}>
          <ItemHeading item={{ minutes, ...item }} />
          {actions}
        </Stack>
        {blocks.map((_, index) => (
          <View key={index} testID="block" onLayout={measure(index)}>
            {index === resumedAt && (
              <Row wrap spread>
                <View>
                  <Badge icon="history" label={startLabel} />
                </View>
                <Button variant="text" label="Start again" onPress={() => place.goTo(TOP)} />
              </Row>
            )}
            <Block
              blocks={blocks}
              index={index}
              spoken={index === voice.index}
              headings={headings}
            />
          </View>
        ))}
        <Stack gap="lg" style={styles.top}>
          <InformationNotice />
          {footer}
        </Stack>
      </Screen>
      <ReaderBar
        voice={voice}
        onListen={() => voice.start(place.index())}
        onAsk={onAsk && (() => onAsk(place.index()))}
        onTextSize={() => setDialog('size')}
        onContents={() => setDialog('contents')}
      />
      {dialog === 'size' && <TextSizeDialog onBeforeChange={place.hold} onClose={close} />}
      {dialog === 'contents' && (
        <ContentsDialog contents={contentsOf(blocks)} onChoose={jumpTo} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, backgroundColor: colors.card },
  // The reading place adds up the blocks' heights, so nothing may lie between them.
  page: { gap: 0, paddingTop: 0 },
  top: { paddingTop: space.lg, paddingBottom: space.xs },
});
