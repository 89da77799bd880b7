import { useUser } from '../../../services/session';
import { Shelf } from './Shelf';

// What the patient's own doctor has tagged with this vital type or lab code.
export function RelatedContent({ tag }) {
  const { adviser } = useUser();
  if (!adviser || !tag) return null;
  return (
    <Shelf
      title="Your doctor explains"
      icon="menu-book"
      filters={{ adviser: true, tag }}
      first={2}
    />
  );
}
