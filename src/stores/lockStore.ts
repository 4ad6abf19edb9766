import { createStore, type StoreApi } from 'zustand/vanilla';
import { chooseLaunchStatus } from '../domain/lock/launchStatus';
import {
  addFailedAttempt,
  clampLockout,
  clearFailedAttempts,
  getRemainingLockoutSeconds,
} from '../domain/lock/lockout';
import { pinSchema, type LockRecord } from '../domain/lock/lockRecord';
import { parseValue } from '../domain/journal/parseValue';
import type { AuthenticationPrompt } from '../services/biometrics';
import type { Unsubscribe } from '../services/subscriptions';
import { createLockStorage } from '../storage/lockStorage';
import { createTaskQueue } from '../storage/taskQueue';
import { canUnlockAsDeviceOwner, LOCK_OFF_STATE, type LockState } from './lock/lockState';
import { watchBackground } from './lock/watchBackground';
import type { StoreDependencies } from './storeDependencies';
import { waitForState } from './waitForState';

export type PinCheckResult = 'correct' | 'wrong' | 'lockedOut';

export interface LockStore extends StoreApi<LockState> {
  start(): Unsubscribe;
  /** Reads the stored lock, and locks if it is on. */
  load(): Promise<void>;
  /** Unlocks when `pin` is correct. Rejects, without comparing, when the attempt cannot be stored. */
  checkPin(pin: string): Promise<PinCheckResult>;
  unlockWithBiometrics(prompt: AuthenticationPrompt): Promise<void>;
  /** Accepts the phone's own authentication, only after repeated failures to read secure storage. */
  unlockAsDeviceOwner(prompt: AuthenticationPrompt): Promise<void>;
  /** Leaves the `pinMissing` status, and removes the marker that caused it. */
  acknowledgeMissingPin(): void;
  /** Recalculates `remainingLockoutSeconds`. */
  refreshLockout(): Promise<void>;
  /** Turns the lock on, or replaces its PIN. */
  setPin(pin: string): Promise<void>;
  setBiometricEnabled(biometricEnabled: boolean): Promise<void>;
  /** Removes the PIN and every other lock value, and unlocks. */
  erase(): Promise<void>;
}

function ignoreError(): void {}

export function createLockStore({ services, journal }: StoreDependencies): LockStore {
  const { biometrics, clock, crypto } = services;
  const lockStorage = createLockStorage(services);
  // Every read and write is queued, so concurrent attempts are counted one by one.
  const enqueue = createTaskQueue();
  const store = createStore<LockState>(() => ({ ...LOCK_OFF_STATE, status: 'loading', isAppActive: true }));

  function hashPin(pin: string, pinSalt: string): Promise<string> {
    return crypto.hashSha256(pinSalt + pin);
  }

  function getRecord(): LockRecord {
    const { record } = store.getState();
    if (!record) throw new Error('lock record is null: the lock is off or secure storage is unreadable');
    return record;
  }

  function setRecord(record: LockRecord): void {
    store.setState({ record, remainingLockoutSeconds: getRemainingLockoutSeconds(record, clock.now()) });
  }

  async function refreshLockout(): Promise<void> {
    const { record } = store.getState();
    if (!record) return;
    const clampedRecord = clampLockout(record, clock.now());
    setRecord(clampedRecord);
    // If this write fails, the next launch clamps the lockout again.
    if (clampedRecord !== record) await lockStorage.writeRecord(clampedRecord).catch(ignoreError);
  }

  async function load(): Promise<void> {
    const [marker, record] = await Promise.all([
      lockStorage.readMarker(),
      lockStorage.readRecord(),
      waitForState(journal, ({ status }) => status !== 'loading'),
    ]);
    const isJournalReadable = journal.getState().status === 'ready';
    const status = chooseLaunchStatus({ marker: marker.status, record: record.status, isJournalReadable });
    if (status !== 'locked') {
      store.setState({ ...LOCK_OFF_STATE, status });
      // The record was left by an earlier install or an interrupted change.
      if (record.status === 'valid') await lockStorage.clear().catch(ignoreError);
    } else if (record.status === 'valid') {
      store.setState({ status, isEnabled: true, record: record.value, readFailureCount: 0 });
      await refreshLockout();
    } else {
      store.setState((state) => ({ status, isEnabled: true, readFailureCount: state.readFailureCount + 1 }));
    }
  }

  /** The user has authenticated, so a failed write does not keep the journal locked. */
  async function unlock(): Promise<void> {
    const record = clearFailedAttempts(getRecord());
    // Writing the marker repairs one that was missing or unreadable.
    await Promise.all(
      [lockStorage.writeRecord(record), lockStorage.writeMarker()].map((write) => write.catch(ignoreError)),
    );
    setRecord(record);
    store.setState({ status: 'unlocked' });
  }

  async function checkPin(pin: string): Promise<PinCheckResult> {
    await refreshLockout();
    if (store.getState().remainingLockoutSeconds > 0) return 'lockedOut';
    // The attempt is stored as failed before the comparison, so killing the app cannot undo it.
    const record = addFailedAttempt(getRecord(), clock.now());
    await lockStorage.writeRecord(record);
    if ((await hashPin(pin, record.pinSalt)) !== record.pinHash) {
      setRecord(record);
      return 'wrong';
    }
    await unlock();
    return 'correct';
  }

  async function unlockWithBiometrics(prompt: AuthenticationPrompt): Promise<void> {
    if (!store.getState().record?.biometricEnabled) return;
    if (await biometrics.authenticate(prompt).catch(() => false)) await enqueue(unlock);
  }

  async function unlockAsDeviceOwner(prompt: AuthenticationPrompt): Promise<void> {
    if (!canUnlockAsDeviceOwner(store.getState())) return;
    if (await biometrics.authenticateDeviceOwner(prompt).catch(() => false)) store.setState({ status: 'unlocked' });
  }

  function acknowledgeMissingPin(): void {
    if (store.getState().status !== 'pinMissing') return;
    store.setState(LOCK_OFF_STATE);
    enqueue(lockStorage.clear).catch(ignoreError);
  }

  async function setPin(pin: string): Promise<void> {
    const { isEnabled, record: previousRecord } = store.getState();
    const pinSalt = crypto.createSalt();
    const record: LockRecord = {
      pinHash: await hashPin(parseValue(pinSchema, pin), pinSalt),
      pinSalt,
      biometricEnabled: previousRecord?.biometricEnabled ?? false,
      failedAttempts: 0,
      lockedUntilMs: null,
    };
    await lockStorage.writeRecord(record);
    if (!isEnabled) await lockStorage.writeMarker();
    store.setState({ isEnabled: true, record, remainingLockoutSeconds: 0, readFailureCount: 0 });
  }

  async function setBiometricEnabled(biometricEnabled: boolean): Promise<void> {
    const record = { ...getRecord(), biometricEnabled };
    await lockStorage.writeRecord(record);
    setRecord(record);
  }

  async function erase(): Promise<void> {
    await lockStorage.clear();
    store.setState(LOCK_OFF_STATE);
  }

  function start(): Unsubscribe {
    void enqueue(load);
    return watchBackground(services, store);
  }

  return {
    ...store,
    start,
    load: () => enqueue(load),
    checkPin: (pin) => enqueue(() => checkPin(pin)),
    unlockWithBiometrics,
    unlockAsDeviceOwner,
    acknowledgeMissingPin,
    refreshLockout: () => enqueue(refreshLockout),
    setPin: (pin) => enqueue(() => setPin(pin)),
    setBiometricEnabled: (biometricEnabled) => enqueue(() => setBiometricEnabled(biometricEnabled)),
    erase: () => enqueue(erase),
  };
}
