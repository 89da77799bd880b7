import { useState } from 'react';
import { VITALS } from '../../domain/vitals';
import { Button } from '../components/Button';
import { PagedList } from '../components/PagedList';
import { Text } from '../components/Text';
import { RelatedContent } from '../modules/content/components/RelatedContent';
import { ReadingCard } from '../modules/vitals/components/ReadingCard';
import { ReadingNotices } from '../modules/vitals/components/ReadingNotices';
import { SavedNotice } from '../modules/vitals/components/SavedNotice';
import { TrendCard } from '../modules/vitals/components/TrendCard';
import { knownType, TypeChips } from '../modules/vitals/components/TypeChips';
import { isRefused, useReadings } from '../modules/vitals/hooks/useReadings';
import { useGo } from '../navigation/useGo';

export function TrendsScreen({ navigation, route: { params = {} } }) {
  const { patientId, saved, savedId } = params;
  const type = knownType(params.type);
  const name = VITALS[type].label.toLowerCase();
  const go = useGo();
  const [days, setDays] = useState(30);
  const { query, readings } = useReadings(type, patientId);

  return (
    <PagedList
      // A save starts again from the top, where any warning is.
      key={saved}
      query={query}
      items={readings.filter((reading) => !isRefused(reading))}
      renderItem={(reading) => <ReadingCard reading={reading} readOnly={Boolean(patientId)} />}
      empty={{ icon: 'list-alt', message: `No ${name} readings yet.` }}
      header={
        <>
          {!patientId && <ReadingNotices />}
          {savedId && <SavedNotice reading={readings.find(({ id }) => id === savedId)} />}
          <TypeChips value={type} onChange={(next) => navigation.setParams({ type: next })} />
          <TrendCard type={type} days={days} onDays={setDays} patientId={patientId} />
          {!patientId && (
            <Button
              icon="add"
              label={`Add ${name}`}
              onPress={() => go.to('VitalEntry', { type })}
            />
          )}
          {!patientId && <RelatedContent tag={type} />}
          <Text variant="heading">All readings</Text>
        </>
      }
    />
  );
}
