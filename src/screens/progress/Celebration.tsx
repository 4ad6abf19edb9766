import { useEffect, useState, type ReactNode } from 'react';
import { listUncelebrated, markCelebrated } from '../../domain/progress/achievements';
import { useJournal } from '../../hooks/useJournal';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import { CelebrationDialog } from './CelebrationDialog';

/**
 * Mounts when the overlay reaches the front of the queue. Only then are its achievements chosen and marked, so one
 * that never showed waits for the next launch, and one that was interrupted does not repeat.
 */
function QueuedCelebration({ onEmpty }: { onEmpty(): void }): ReactNode {
  const { journal: store } = useStores();
  const [definitions] = useState(() => listUncelebrated(store.getState().journal.achievements));
  const featured = definitions.at(-1);

  useEffect(() => {
    // The data can be erased or replaced while the overlay waits.
    if (definitions.length === 0) onEmpty();
    else store.update((journal) => markCelebrated(journal, definitions));
  }, [store, definitions, onEmpty]);

  return featured && <CelebrationDialog featured={featured} others={definitions.slice(0, -1)} />;
}

/** Queues one celebration for all the achievements that have not had one. */
export function Celebration(): ReactNode {
  const { openOverlay } = useOverlays();
  const isPending = useJournal((journal) => listUncelebrated(journal.achievements).length > 0);
  useEffect(() => {
    if (isPending) void openOverlay((close) => <QueuedCelebration onEmpty={close} />);
  }, [isPending, openOverlay]);
  return null;
}
