import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { deleteDraft, type Draft, writeDraft } from '../../database/draftRepository';
import { useServices } from '../shell/servicesContext';

const WRITE_DELAY_MS = 100;

/**
 * Stores `buildDraft()` shortly after each change to a form, or deletes the draft of `recordId` when it returns null.
 * Returns a function that deletes the draft and stops storing it.
 */
export function useDraft<Values extends FieldValues>(
  recordId: string,
  subscribe: UseFormSubscribe<Values>,
  buildDraft: () => Draft | null,
): () => void {
  const { database } = useServices();
  const isClosed = useRef(false);

  const storeDraft = useEffectEvent(() => {
    if (isClosed.current) return;
    const draft = buildDraft();
    // A draft is a safety copy. Failing to store it must not interrupt typing, and Save reports the same fault.
    (draft ? writeDraft(database, draft) : deleteDraft(database, recordId)).catch(console.warn);
  });

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timeout);
        timeout = setTimeout(storeDraft, WRITE_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      if (timeout !== undefined) storeDraft();
    };
  }, [subscribe]);

  return () => {
    isClosed.current = true;
    deleteDraft(database, recordId).catch(console.warn);
  };
}
