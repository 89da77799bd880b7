import { Text as Span, StyleSheet } from 'react-native';
import { Text } from '../../../../components/Text';
import { colors, textSize } from '../../../../theme';
import { useReaderSettings } from '../../hooks/useReaderSettings';
import { linkProps } from '../../readerPlatform';

export const BODY_SIZE = 18;

// Article text at the reader's chosen size. `larger` is added after scaling, so that headings
// still fit a narrow screen at double size.
export function Prose({ spans, larger = 0, style, ...props }) {
  const size = useReaderSettings((settings) => settings.size);
  return (
    <Text
      {...props}
      style={[textSize(BODY_SIZE * size + larger, larger > 0 ? 1.3 : 1.55), styles.prose, style]}
    >
      {spans.map(({ text, bold, italic, href, pictureKey }, index) =>
        pictureKey ? null : (
          <Span
            key={index}
            {...(href && linkProps(href))}
            style={[bold && styles.bold, italic && styles.italic, href && styles.link]}
          >
            {text}
          </Span>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // On web, a row would otherwise be as wide as its longest word.
  prose: { minWidth: 0 },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { color: colors.primary, textDecorationLine: 'underline' },
});
