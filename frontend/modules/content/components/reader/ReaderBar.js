import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../../components/Icon';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { colors, space, useTextScale, widths } from '../../../../theme';
import { useReaderSettings, VOICE_SPEEDS } from '../../hooks/useReaderSettings';

// With large text, the words would take half of a small screen, so only the icons remain.
function Tool({ icon, label, onPress }) {
  const withWord = useTextScale() < 1.5;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={withWord ? 26 : 40} />
      {withWord && (
        <Text variant="muted" color={colors.primary} center style={styles.word}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

function listeningTools(voice, speed) {
  const next = VOICE_SPEEDS[(VOICE_SPEEDS.indexOf(speed) + 1) % VOICE_SPEEDS.length];
  const changeSpeed = () => useReaderSettings.setState({ speed: next });
  return [
    voice.paused
      ? { icon: 'play-arrow', label: 'Resume', onPress: voice.togglePause }
      : { icon: 'pause', label: 'Pause', onPress: voice.togglePause },
    { icon: 'speed', label: `Speed ${speed}×`, onPress: changeSpeed },
    { icon: 'stop', label: 'Stop', onPress: voice.stop },
  ];
}

export function ReaderBar({ voice, onListen, onTextSize, onContents, onAsk }) {
  const { bottom } = useSafeAreaInsets();
  const speed = useReaderSettings((settings) => settings.speed);
  const readingTools = [
    { icon: 'volume-up', label: 'Read aloud', onPress: onListen },
    { icon: 'format-size', label: 'Text size', onPress: onTextSize },
    { icon: 'toc', label: 'Contents', onPress: onContents },
    onAsk && { icon: 'help-outline', label: 'Ask here', onPress: onAsk },
  ].filter(Boolean);
  const tools = voice.index === null ? readingTools : listeningTools(voice, speed);
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      {voice.failed && (
        <Notice
          tone="error"
          message="No voice could read this. Check your device’s speech settings."
        />
      )}
      <View style={styles.tools}>
        {/* Keyed by place, so that keyboard focus stays put when Read aloud becomes Pause. */}
        {tools.map((tool, place) => (
          <Tool key={place} {...tool} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page },
  tools: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: widths.column },
  // Each takes the width of its word, so that four fit on one line at 320 px.
  tool: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingVertical: space.sm },
  word: { fontWeight: '600' },
});
