import { NotForEmergencies } from '../components/NotForEmergencies';
import { Screen } from '../components/Screen';
import { RequestAboutItem } from '../modules/consultations/components/RequestAboutItem';
import { RequestToFollowed } from '../modules/consultations/components/RequestToFollowed';

export function ConsultationRequestScreen({ route: { params = {} } }) {
  return (
    <Screen>
      <NotForEmergencies />
      {params.contentId ? <RequestAboutItem {...params} /> : <RequestToFollowed {...params} />}
    </Screen>
  );
}
