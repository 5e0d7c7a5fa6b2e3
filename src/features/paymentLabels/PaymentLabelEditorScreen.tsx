import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import {
  type PaymentLabel,
  paymentLabelFormSchema,
  shortenAccountNumber,
} from '../../domain/paymentLabels/paymentLabel';
import { Banner } from '../../ui/Banner';
import { ListSection } from '../../ui/ListSection';
import { OptionField } from '../../ui/fields/OptionField';
import { TextField } from '../../ui/fields/TextField';
import { saveRecord } from '../../workflows/records/saveRecord';
import { DeleteButton } from '../editors/DeleteButton';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useRecordQuery } from '../editors/queries';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';

const paramsSchema = z.object({ id: optionalTextParam });

const ACCOUNT_TYPE_OPTIONS = [
  { label: 'Credit or debit card', value: 'card' },
  { label: 'Bank account', value: 'bank' },
];

export function PaymentLabelEditorScreen(): ReactNode {
  const { id } = useRouteParams(paramsSchema);
  return (
    <EditorLoader query={useRecordQuery('payment_label', id)}>
      {(label) => <PaymentLabelEditor label={label} />}
    </EditorLoader>
  );
}

function PaymentLabelEditor({ label }: { label: PaymentLabel | null }): ReactNode {
  const services = useServices();
  const editor = useEditor({
    schema: paymentLabelFormSchema,
    defaultValues: label ?? { name: '', accountType: 'card', lastFour: '' },
    recordId: label?.id,
  });
  const { control, handleSubmit, setValue } = editor.form;
  const [wasShortened, setWasShortened] = useState(false);
  const confirmWithUndo = useConfirmWithUndo();
  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof paymentLabelFormSchema>) =>
      saveRecord(services, 'payment_label', { id: editor.recordId, ...form }),
    onSuccess(changes) {
      confirmWithUndo({ message: 'Saved', changes });
      editor.closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save' },
  });

  function keepLastFour(text: string): void {
    const lastFour = shortenAccountNumber(text);
    if (lastFour === null) return;
    setValue('lastFour', lastFour, { shouldValidate: true });
    setWasShortened(true);
  }

  return (
    <EditorScreen
      editor={editor}
      title="Card or account"
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      <ListSection>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Business Visa"
          autoCapitalize="words"
          autoFocus={label === null}
        />
        <OptionField control={control} name="accountType" label="Type" options={ACCOUNT_TYPE_OPTIONS} />
        <TextField
          control={control}
          name="lastFour"
          label="Last four"
          placeholder="1234"
          inputMode="numeric"
          onChangeText={keepLastFour}
        />
      </ListSection>
      {wasShortened && (
        <Banner tone="warning" message="Only the last four digits were kept. Full numbers are never stored." />
      )}
      {label && (
        <DeleteButton
          label={label.accountType === 'card' ? 'Delete card' : 'Delete account'}
          recordType="payment_label"
          id={label.id}
          onDeleted={editor.closeEditor}
        />
      )}
    </EditorScreen>
  );
}
