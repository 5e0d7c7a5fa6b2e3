import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Contact } from '../../domain/contacts/contact';
import { contactFormSchema, getContactFormValues } from '../../domain/contacts/contactForm';
import { findDuplicateContact } from '../../domain/contacts/duplicateContacts';
import { Banner } from '../../ui/Banner';
import { ListSection } from '../../ui/ListSection';
import { TextField } from '../../ui/fields/TextField';
import { saveRecord } from '../../workflows/records/saveRecord';
import { DeleteButton } from '../editors/DeleteButton';
import { EditorLoader, EditorScreen } from '../editors/EditorScreen';
import { useEditor } from '../editors/useEditor';
import { useServices } from '../shell/servicesContext';
import { useConfirmWithUndo } from '../shell/useConfirmWithUndo';
import { optionalTextParam, useRouteParams } from '../shell/useRouteParams';
import { useContactsQuery } from './queries';

/** An `id` that no contact has starts a new one, filled from the other parameters. */
const paramsSchema = z.object({
  id: optionalTextParam,
  source: optionalTextParam,
  name: optionalTextParam,
  company: optionalTextParam,
  phone: optionalTextParam,
  email: optionalTextParam,
});

const DUPLICATE_FIELD_NAMES = { phone: 'phone number', email: 'email address' };

export function ContactEditorScreen(): ReactNode {
  const params = useRouteParams(paramsSchema);
  return (
    <EditorLoader query={useContactsQuery()}>
      {(contacts) => <ContactEditor key={params.id} params={params} contacts={contacts} />}
    </EditorLoader>
  );
}

function ContactEditor({
  params,
  contacts,
}: {
  params: z.output<typeof paramsSchema>;
  contacts: Contact[];
}): ReactNode {
  const services = useServices();
  const confirmWithUndo = useConfirmWithUndo();
  const { id, source, ...details } = params;
  const [savedContact] = useState(() => contacts.find((contact) => contact.id === id));
  const editor = useEditor({
    schema: contactFormSchema,
    defaultValues: getContactFormValues(savedContact ?? details),
    recordId: id,
    areDefaultsUnsaved: savedContact === undefined,
    draft: { href: id ? `/contact-editor?id=${id}` : '/contact-editor', title: 'contact' },
  });
  const { recordId, closeEditor } = editor;
  const { control, handleSubmit, formState } = editor.form;
  const { dirtyFields, touchedFields } = formState;
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  const duplicate = findDuplicateContact(contacts, { id: recordId, phone, email });

  const saveMutation = useMutation({
    mutationFn: (form: z.output<typeof contactFormSchema>) =>
      saveRecord(services, 'contact', { id: recordId, ...form }),
    onSuccess(changes) {
      confirmWithUndo({ message: 'Saved to Contacts', changes });
      closeEditor();
    },
    meta: { errorTitle: 'Couldn’t save this contact' },
  });

  function isProposed(field: keyof typeof details): boolean {
    return source === 'card' && details[field] !== undefined && !dirtyFields[field] && !touchedFields[field];
  }

  return (
    <EditorScreen
      editor={editor}
      title={savedContact ? 'Edit contact' : 'New contact'}
      saveLabel={duplicate ? 'Save anyway' : 'Save'}
      isSaving={saveMutation.isPending}
      onSave={handleSubmit((form) => saveMutation.mutate(form))}
    >
      {source === 'card' && !Object.values(details).some(Boolean) && (
        <Banner tone="warning" message="Couldn’t read this card. Type the details, or cancel and scan it again." />
      )}
      {duplicate && (
        <Banner
          tone="warning"
          message={`${duplicate.contact.name} has the same ${DUPLICATE_FIELD_NAMES[duplicate.field]}.`}
          action={{
            label: 'Open existing',
            onPress: () => router.push({ pathname: '/contact', params: { id: duplicate.contact.id } }),
          }}
        />
      )}
      <ListSection>
        <TextField
          control={control}
          name="name"
          label="Name"
          isProposed={isProposed('name')}
          isWrapping
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={source === 'keyboard'}
        />
        <TextField
          control={control}
          name="company"
          label="Company"
          isProposed={isProposed('company')}
          isWrapping
          placeholder="Optional"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="phone"
          label="Phone"
          isProposed={isProposed('phone')}
          placeholder="Optional"
          inputMode="tel"
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          isProposed={isProposed('email')}
          isWrapping
          placeholder="Optional"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      </ListSection>
      {savedContact && (
        <DeleteButton label="Delete contact" recordType="contact" id={recordId} onDeleted={closeEditor} />
      )}
    </EditorScreen>
  );
}
