type ReadStatus = 'valid' | 'missing' | 'unreadable';

export interface LaunchReads {
  /** The marker is stored with the journal, so an uninstall removes it. */
  marker: ReadStatus;
  /** The record is in secure storage, which outlives an uninstall on iOS. */
  record: ReadStatus;
  isJournalReadable: boolean;
}

/** `pinMissing`: the lock was on, but secure storage has no hash to check a PIN against. */
export type LaunchStatus = 'unlocked' | 'locked' | 'pinMissing';

export function chooseLaunchStatus({ marker, record, isJournalReadable }: LaunchReads): LaunchStatus {
  if (record === 'missing') return marker === 'valid' ? 'pinMissing' : 'unlocked';
  if (marker !== 'missing') return 'locked';
  // The damage that made the journal unreadable may also have removed the marker.
  return record === 'valid' && !isJournalReadable ? 'locked' : 'unlocked';
}
