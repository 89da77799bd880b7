import { Card } from '../../../components/Card';
import { Ruled } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useGo } from '../../../navigation/useGo';

const LINKS = [
  { screen: 'Trends', icon: 'show-chart', title: 'Trends', detail: 'Your readings over time' },
  { screen: 'Labs', icon: 'science', title: 'Lab results', detail: 'Blood and urine tests' },
  {
    screen: 'Medications',
    icon: 'medication',
    title: 'Medications',
    detail: 'Doses and reminders',
  },
  { screen: 'History', icon: 'history', title: 'History', detail: 'Diagnoses and treatments' },
  { screen: 'Alerts', icon: 'warning', title: 'Alerts', detail: 'Critical values, past and open' },
  {
    screen: 'Schedule',
    icon: 'event',
    title: 'Clinic schedule',
    detail: 'When your doctors are in',
  },
];

export function RecordLinks() {
  const go = useGo();
  return (
    <Card title="Your record">
      <Ruled>
        {LINKS.map(({ screen, ...row }) => (
          <ListRow key={screen} {...row} onPress={() => go.to(screen)} />
        ))}
      </Ruled>
    </Card>
  );
}
