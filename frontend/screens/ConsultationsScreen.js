import { Inbox } from '../modules/consultations/components/Inbox';
import { MyConsultations } from '../modules/consultations/components/MyConsultations';
import { useUser } from '../services/session';

export function ConsultationsScreen() {
  return useUser().role === 'doctor' ? <Inbox /> : <MyConsultations />;
}
