import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { type QueryState, QueryView } from '../shell/QueryView';
import { navigateBack } from './useCloseEditor';

function CancelButton(): ReactNode {
  return <Button variant="plain" label="Cancel" onPress={navigateBack} />;
}

type EditorScreenProps = {
  title: string;
  saveLabel?: string;
  isSaving: boolean;
  onSave(): void;
  headerRight?: ReactNode;
  children: ReactNode;
};

/** The frame of every editor sheet: Cancel at the top, and Save above the keyboard. */
export function EditorScreen({
  title,
  saveLabel = 'Save',
  isSaving,
  onSave,
  headerRight,
  children,
}: EditorScreenProps): ReactNode {
  return (
    <Screen
      title={title}
      headerLeft={<CancelButton />}
      headerRight={headerRight}
      footer={<Button variant="filled" label={saveLabel} isBusy={isSaving} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}

type EditorLoaderProps<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** Renders an editor once `query` has the values that its form starts with, and a cancellable sheet until then. */
export function EditorLoader<Data>({ query, children }: EditorLoaderProps<Data>): ReactNode {
  if (query.data !== undefined && !query.error) return children(query.data);
  return (
    <Screen title="" headerLeft={<CancelButton />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
