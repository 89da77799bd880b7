import { otherAlertsText } from '../../../../domain/alerts';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useGo } from '../../../navigation/useGo';
import { RelatedContent } from '../../content/components/RelatedContent';
import { useBanner } from '../hooks/useBanner';
import { AcknowledgeButton } from './AcknowledgeButton';
import { SeekCareNotice } from './SeekCareNotice';

// The latest alert that the patient has not acknowledged, sent or not. An alert whose
// source is in `explain` has the doctor's lessons on it below. `raised` is the `alert` that a save
// has just raised, to stand in until the alerts have been read since `at`.
export function AlertBanner({ explain = [], raised }) {
  const { query, banner } = useBanner();
  const go = useGo();
  if (raised?.alert && query.dataUpdatedAt < raised.at)
    return <SeekCareNotice alert={raised.alert} />;
  if (!banner) {
    return query.isError && <Notice tone="advisory" message="We could not check for alerts." />;
  }
  const { alert, others } = banner;
  return (
    <>
      <SeekCareNotice alert={alert}>
        <AcknowledgeButton alert={alert} />
        {others > 0 && (
          <Button variant="text" label={otherAlertsText(others)} onPress={() => go.to('Alerts')} />
        )}
      </SeekCareNotice>
      {explain.includes(alert.sourceType) && <RelatedContent tag={alert.tag} />}
    </>
  );
}
