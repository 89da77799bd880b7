import { Shelf } from './Shelf';

export function DoctorLibrary({ doctorId }) {
  return (
    <Shelf
      title="Articles and videos"
      icon="menu-book"
      filters={{ authorId: doctorId }}
      first={5}
      empty="This doctor has not published anything yet."
    />
  );
}
