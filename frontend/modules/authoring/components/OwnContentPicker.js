import { useInfiniteQuery } from '@tanstack/react-query';
import { CONTENT_KINDS } from '../../../../domain/contentKinds.js';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { SearchBox } from '../../../components/SearchBox';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { useSearch } from '../../../hooks/useSearch';
import { feedQuery } from '../../../services/content';
import { itemsOf } from '../../../services/queries';
import { useUser } from '../../../services/session';

// Picks one of this doctor's published items, among those that `accepts`.
export function OwnContentPicker({ title, accepts = () => true, onPick, onClose }) {
  const { q, box } = useSearch();
  const query = useInfiniteQuery(feedQuery({ authorId: useUser().id, q }));
  const items = itemsOf(query.data).filter(accepts);
  return (
    <Dialog title={title} onClose={onClose}>
      <SearchBox label="Search your work" {...box} />
      <QueryState query={query}>
        {() =>
          items.length === 0 ? (
            <Text>Nothing to choose. Only work that you have published is listed.</Text>
          ) : (
            items.map((item) => (
              <ListRow
                key={item.id}
                title={item.title}
                detail={CONTENT_KINDS[item.kind]}
                onPress={() => onPick(item)}
              />
            ))
          )
        }
      </QueryState>
      <ShowMore query={query} />
      <Button variant="outlined" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
