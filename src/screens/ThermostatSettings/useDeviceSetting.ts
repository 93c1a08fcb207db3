import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const DEBOUNCE_MS = 600;

/**
 * Edits a number that is saved by a command. `savedValue` includes the pending commands, so the
 * draft is dropped as soon as `submitValue` is called, and a failure reverts the value.
 */
export function useDeviceSetting(
  savedValue: number,
  submitValue: (value: number) => Promise<unknown>,
) {
  const [draft, setDraft] = useState<number | null>(null);
  const [pendingCount, setPendingCount] = useState(0);

  const submitDraft = useDebouncedCallback(async (value: number) => {
    setDraft(null);
    if (value === savedValue) return;
    setPendingCount((count) => count + 1);
    await submitValue(value);
    setPendingCount((count) => count - 1);
  }, DEBOUNCE_MS);

  useEffect(() => () => void submitDraft.flush(), [submitDraft]);

  return {
    value: draft ?? savedValue,
    isPending: pendingCount > 0,
    /** Shows `value` at once. Calls within `DEBOUNCE_MS` of each other become one command. */
    saveValue: (value: number) => {
      setDraft(value);
      void submitDraft(value);
    },
  };
}
