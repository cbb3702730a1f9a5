import { lazy, Suspense } from 'react';
import { WithPlace } from '../../ui/WithPlace';

const NotesScreen = lazy(() => import('../../ui/notes/NotesScreen'));

export default function NotesRoute() {
  return (
    <Suspense>
      <WithPlace screen={NotesScreen} />
    </Suspense>
  );
}
