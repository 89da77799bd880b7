import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { feedQuery } from '../../../services/content';
import { itemsOf } from '../../../services/queries';
import { useFromProgress } from '../hooks/useProgress';
import { ContentRow } from './ContentCard';

const MORE_AT_A_TIME = 10;

// A short list in a card. Without an `empty` sentence it is an extra, shown only when it has items.
export function Shelf({ title, icon, filters, first = 3, only = () => true, empty }) {
  const query = useInfiniteQuery(feedQuery(filters));
  const [count, setCount] = useState(first);
  const items = useFromProgress(() => itemsOf(query.data).filter(only));
  if (items.length === 0 && !empty) return null;

  function showMore() {
    setCount(count + MORE_AT_A_TIME);
    if (query.hasNextPage && items.length < count + MORE_AT_A_TIME) query.fetchNextPage();
  }
  const row = (item) => (
    <ContentRow key={item.id} item={item} note={filters.recommended && item.recommendation.note} />
  );
  return (
    <Card title={title} icon={icon}>
      <QueryState query={query}>
        {() => (items.length > 0 ? items.slice(0, count).map(row) : <Text>{empty}</Text>)}
      </QueryState>
      {(items.length > count || query.hasNextPage) && (
        <Button
          variant="text"
          label="Show more"
          busy={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </Card>
  );
}
