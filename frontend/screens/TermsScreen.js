import { Screen } from '../components/Screen';
import { TermsCard } from '../modules/accounts/components/TermsCard';
import { DISCLAIMER, PRIVACY } from '../modules/accounts/terms';

export function TermsScreen() {
  return (
    <Screen>
      <TermsCard title="Disclaimer" icon="info-outline" paragraphs={DISCLAIMER} />
      <TermsCard title="Privacy" icon="lock" paragraphs={PRIVACY} />
    </Screen>
  );
}
