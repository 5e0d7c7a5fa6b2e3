import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useHiddenBusinesses } from '../lock/queries';
import { useServices } from '../shell/servicesContext';
import { useDraftsQuery } from './queries';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraft } from './useDraft';
import { pickEditedValues, useFollowStoredValues } from './useFollowStoredValues';

type EditorOptions<Values, Output> = {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** The id of the edited record, or a derived id. Without it, one is generated. */
  recordId: string | undefined;
  /** Keeps unsaved values across a relaunch. `href` reopens this editor, and Home lists it as "Unsaved `title`". */
  draft?: { href: string; title: string };
  /** Set it when `recordId` is given, but `draft.href` does not reproduce `defaultValues`. */
  areDefaultsUnsaved?: boolean;
  /** The businesses whose locks guard the form. */
  getBusinessIds?(values: NoInfer<Values>): string[];
};

export type EditorState = {
  /** Allocated when the editor opens, which makes a repeated Save idempotent. */
  recordId: string;
  businessIds: string[];
  isDraftRestored: boolean;
  /** Leaves without asking and deletes the draft. It goes back unless `navigate` is given. */
  closeEditor(navigate?: () => void): void;
};

export type Editor<Values extends FieldValues, Output> = EditorState & { form: UseFormReturn<Values, unknown, Output> };

/** The state that every editor shares: its form, record id, draft and discard guard. Call it beneath an `EditorLoader`. */
export function useEditor<Values extends FieldValues, Output>(
  options: EditorOptions<Values, Output>,
): Editor<Values, Output> {
  const { idGenerator } = useServices();
  const drafts = useDraftsQuery().data;
  const [restoredDraft] = useState(() => drafts?.find(({ href }) => href === options.draft?.href));
  const [recordId] = useState(() => options.recordId ?? restoredDraft?.id ?? idGenerator.generateId());

  const form = useForm<Values, unknown, Output>({
    defaultValues: { ...options.defaultValues, ...restoredDraft?.formValues } as DefaultValues<Values>,
    mode: 'onTouched',
    resolver: zodResolver(options.schema),
  });
  const storedValues = options.recordId === undefined || options.areDefaultsUnsaved ? null : options.defaultValues;
  useFollowStoredValues(form, storedValues);
  const businessIds = useWatch({
    control: form.control,
    compute: (values: Values) => options.getBusinessIds?.(values).filter(Boolean) ?? [],
  });
  const hasChanges = form.formState.isDirty || restoredDraft !== undefined;

  const closeDraft = useDraft(recordId, form.subscribe, () => {
    if (!options.draft || !hasChanges) return null;
    // The record can change before the draft is restored, and the fields that were not edited must not revert that.
    const formValues = pickEditedValues(form.getValues(), storedValues);
    return { ...options.draft, id: recordId, businessIds, formValues };
  });
  // Leaving a locked form keeps its draft. Discarding it would need no Face ID, and would release its captures to the Inbox.
  const isLocked = Boolean(useHiddenBusinesses(businessIds)?.length);
  const closeEditor = useDiscardGuard(hasChanges && !(isLocked && options.draft), closeDraft);
  return { form, recordId, businessIds, isDraftRestored: restoredDraft !== undefined, closeEditor };
}
