import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CHECKLIST_ROW_TYPES, checklistAnswerFormSchema, type ChecklistRow } from '../../domain/checklist/checklist';
import { joinCaption } from '../../domain/text/formatting';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/fields/TextField';
import { answerChecklistRows } from '../../workflows/checklist/answerChecklistRows';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';

/** One row, or several of one type. */
export type RowSelection = [ChecklistRow, ...ChecklistRow[]];

export function ReasonSheet({ year, rows, onClose }: { year: number; rows: RowSelection; onClose(): void }): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const [row] = rows;
  const { title, suggestedReasons } = CHECKLIST_ROW_TYPES[row.type];
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: row.reason ?? '' },
    resolver: zodResolver(checklistAnswerFormSchema),
  });
  const answerMutation = useMutation({
    mutationFn: (reason: string | null) => answerChecklistRows(services, year, rows, reason),
    onSuccess(result) {
      onClose();
      confirmWithUndo(result);
    },
    meta: { errorTitle: 'Couldn’t save the reason' },
  });
  const saveTypedReason = handleSubmit(({ reason }) => answerMutation.mutate(reason));

  return (
    <Sheet title="Explain" closeLabel="Cancel" onClose={onClose}>
      <Text variant="secondary">
        {rows.length > 1 ? `${title}: all ${rows.length}` : joinCaption(row.title, row.caption)}
      </Text>
      <ListSection>
        {suggestedReasons.map((reason) => (
          <ListRow key={reason} title={reason} titleColor="accent" onPress={() => answerMutation.mutate(reason)} />
        ))}
      </ListSection>
      <ListSection footer="Your accountant sees the reason in the package.">
        <TextField
          control={control}
          name="reason"
          label="Reason"
          placeholder="In your own words"
          returnKeyType="done"
          onSubmitEditing={() => saveTypedReason()}
        />
      </ListSection>
      <Button variant="filled" label="Save reason" isBusy={answerMutation.isPending} onPress={saveTypedReason} />
      {row.reason !== null && (
        <Button variant="destructive" label="Remove reason" onPress={() => answerMutation.mutate(null)} />
      )}
    </Sheet>
  );
}
