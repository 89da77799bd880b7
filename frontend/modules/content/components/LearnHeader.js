import { isLessonDone } from '../../../../domain/progress.js';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useGo } from '../../../navigation/useGo';
import { useOnline } from '../../../services/connection';
import { currentProgress } from '../../../services/contentProgress';
import { DownloadsLink } from '../../videos/components/Downloads';
import { AdviserWelcome, NoAdviser } from './AdviserWelcome';
import { LearnFilters } from './LearnFilters';
import { Shelf } from './Shelf';

function listTitle({ filters, narrowed }) {
  if (filters.saved) return 'Saved';
  if (narrowed) return filters.adviser ? 'Found from your doctor' : 'Found';
  return filters.adviser ? 'Your doctor’s library' : 'The whole library';
}

const notDone = (item) => !isLessonDone(currentProgress(item));

export function LearnHeader(learn) {
  const { adviser, filters, narrowed, choose } = learn;
  const online = useOnline();
  // What was only opened is not begun, and what is recommended is on the shelf above.
  const begun = (item) =>
    notDone(item) && currentProgress(item).fraction > 0 && !(adviser && item.recommendation);
  return (
    <>
      {adviser ? <AdviserWelcome adviser={adviser} /> : <NoAdviser />}
      <LearnFilters {...learn} />
      <DownloadsLink />
      {!online && !filters.saved && (
        <Notice icon="bookmark" message="What you have saved can be read without a connection.">
          <Button variant="outlined" label="Show saved" onPress={() => choose({ saved: true })} />
        </Notice>
      )}
      {!narrowed && adviser && (
        <Shelf
          title="Recommended for you"
          icon="star"
          filters={{ recommended: true }}
          only={notDone}
        />
      )}
      {!narrowed && (
        <Shelf
          title="Continue"
          icon="history"
          filters={{ inProgress: true }}
          only={begun}
          first={2}
        />
      )}
      <Row wrap spread>
        <Text variant="heading">{listTitle(learn)}</Text>
        {!filters.adviser && !filters.saved && <ShareStoryButton />}
      </Row>
    </>
  );
}

export function ShareStoryButton() {
  const go = useGo();
  return (
    <Button
      variant="text"
      icon="edit"
      label="Share your story"
      onPress={() => go.to('ExperienceForm')}
    />
  );
}

export function emptyFeed({ filters, narrowed, showEverything }) {
  const action = { label: 'Show the whole library', variant: 'outlined', onPress: showEverything };
  if (filters.saved && !filters.q && !filters.kind && !filters.topic) {
    const message = 'Tap Save on an article to keep it here and read it offline.';
    return { icon: 'bookmark-border', message, action };
  }
  if (narrowed) return { icon: 'search-off', message: 'Nothing here matches.', action };
  if (filters.adviser) {
    return { icon: 'menu-book', message: 'Your doctor has not published anything yet.', action };
  }
  return { icon: 'menu-book', message: 'Articles and videos from doctors will appear here.' };
}
