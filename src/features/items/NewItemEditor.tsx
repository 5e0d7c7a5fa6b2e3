import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ItemFormValues } from '../../domain/items/itemForm';
import { loadNewItemValues, type NewItemRequest } from '../../workflows/items/loadNewItemValues';
import { EditorLoader } from '../editors/EditorScreen';
import { useServices } from '../shell/servicesContext';
import { ItemEditor, type ItemEditorFrame } from './ItemEditor';

function buildHref(request: NewItemRequest): string {
  const parameters = Object.entries(request).filter(([, value]) => value !== undefined);
  return `/item?${new URLSearchParams(parameters.sort())}`;
}

function listPresetNames(request: NewItemRequest): (keyof ItemFormValues)[] {
  const names = (['businessId', 'categoryId', 'date'] as const).filter((name) => request[name] !== undefined);
  return request.eventId === undefined ? names : [...names, 'businessId'];
}

/** Give it a `key` to edit one request after another on the same screen. */
export function NewItemEditor({ request, ...frame }: ItemEditorFrame & { request: NewItemRequest }): ReactNode {
  const services = useServices();
  const query = useQuery({ queryKey: ['newItemValues', request], queryFn: () => loadNewItemValues(services, request) });
  return (
    <EditorLoader query={query}>
      {(values) => (
        <ItemEditor
          defaultValues={values}
          presetNames={listPresetNames(request)}
          draftHref={buildHref(request)}
          {...frame}
        />
      )}
    </EditorLoader>
  );
}
