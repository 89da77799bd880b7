import { isCalm } from '../../../../domain/alerts';
import { counted } from '../../../../domain/alertWords';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useGo } from '../../../navigation/useGo';
import { RelatedContent } from '../../content/components/RelatedContent';
import { useBanner } from '../hooks/useBanner';
import { AcknowledgeButton } from './AcknowledgeButton';
import { AlertNotice } from './AlertNotice';

function nounFor(alert) {
  if (alert.history) return 'more old result';
  return isCalm(alert) ? 'more note' : 'more alert';
}

// The most urgent alert that the patient has not acknowledged, sent or not. An alert whose source
// is in `explain` has the doctor's lessons on it below. `raised` is as `useBanner` takes it.
export function AlertBanner({ explain = [], raised }) {
  const { query, banner } = useBanner(raised);
  const go = useGo();
  if (!banner) {
    return query.isError && <Notice tone="advisory" message="We could not check for alerts." />;
  }
  const { alert, others } = banner;
  return (
    <>
      <AlertNotice alert={alert}>
        <AcknowledgeButton alert={{ ...alert, withEarlierHistory: alert.history }} />
        {others > 0 && (
          <Button
            variant="text"
            label={counted(others, nounFor(alert))}
            onPress={() => go.to('Alerts')}
          />
        )}
      </AlertNotice>
      {explain.includes(alert.sourceType) && !isCalm(alert) && <RelatedContent tag={alert.tag} />}
    </>
  );
}
