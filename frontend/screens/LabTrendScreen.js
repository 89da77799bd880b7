import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { CALCULATED_EGFR } from '../../domain/egfr.js';
import { labTest } from '../../domain/labCatalog.js';
import { PagedList } from '../components/PagedList';
import { QueryState } from '../components/QueryState';
import { Text } from '../components/Text';
import { RelatedContent } from '../modules/content/components/RelatedContent';
import { ResultCard } from '../modules/labs/components/ResultCard';
import { SeriesCard } from '../modules/labs/components/SeriesCard';
import { labResultsQuery, labSeriesQuery } from '../services/labs';

export function LabTrendScreen({
  route: {
    params: { code, patientId },
  },
}) {
  const series = useQuery(labSeriesQuery(code, patientId));
  const results = useInfiniteQuery(labResultsQuery(code, patientId));
  const tag = code === CALCULATED_EGFR.code ? 'egfr' : labTest(code)?.code;

  return (
    <PagedList
      query={results}
      renderItem={(result) => <ResultCard result={result} />}
      empty={{ icon: 'science', message: 'There are no results for this test.' }}
      header={
        <>
          <QueryState query={series}>{(data) => <SeriesCard series={data} />}</QueryState>
          {!patientId && tag && <RelatedContent tag={tag} />}
          <Text variant="heading">All results</Text>
        </>
      }
    />
  );
}
