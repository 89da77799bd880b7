import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

export function TermsCard({ paragraphs, children, ...card }) {
  return (
    <Card {...card}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {children}
    </Card>
  );
}
