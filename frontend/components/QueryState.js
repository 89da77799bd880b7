import { isGone, retryFailedReads } from '../services/queries';
import { Button } from './Button';
import { EmptyState, Loading } from './EmptyState';
import { Notice } from './Notice';

// A copy that the server has since refused must not stay on show.
export const readableData = (query) => (isGone(query.error) ? undefined : query.data);

// Draws a query's loading, offline and error states, and `children(data)` once there is data.
export function QueryState({ query, children }) {
  const data = readableData(query);
  const retry = {
    label: 'Try again',
    icon: 'refresh',
    busy: query.isFetching,
    onPress: retryFailedReads,
  };

  if (data !== undefined) {
    return (
      <>
        {query.isError && (
          <Notice tone="advisory" title="This may be out of date" message={query.error.message}>
            <Button {...retry} variant="outlined" />
          </Notice>
        )}
        {children(data)}
      </>
    );
  }
  if (query.isPaused)
    return <EmptyState icon="cloud-off" message="This will load when you are back online." />;
  if (query.isError)
    return <EmptyState icon="error-outline" message={query.error.message} action={retry} />;
  return <Loading />;
}
