import { useState } from 'react';
import { transcriptParagraphs } from '../../../../domain/playback.js';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { Text } from '../../../components/Text';
import { textSize } from '../../../theme';
import { FollowingTranscript } from './FollowingTranscript';

const VIEWS = [
  { value: 'follow', label: 'Follow along' },
  { value: 'read', label: 'Read instead' },
];

export function Transcript({ cues, playback }) {
  const [view, setView] = useState('follow');
  function change(chosen) {
    if (chosen === 'read') playback.pause();
    setView(chosen);
  }
  return (
    <Card title="Transcript">
      <Chips label="Transcript view" options={VIEWS} value={view} onChange={change} />
      {view === 'follow' ? (
        <FollowingTranscript cues={cues} playback={playback} />
      ) : (
        transcriptParagraphs(cues).map((paragraph, index) => (
          <Text key={index} selectable style={textSize(18, 1.55)}>
            {paragraph}
          </Text>
        ))
      )}
    </Card>
  );
}
