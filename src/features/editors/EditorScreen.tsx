import { type ReactNode, useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { BusinessGate } from '../lock/BusinessGate';
import { useHiddenBusinesses } from '../lock/queries';
import { type QueryState, QueryView } from '../shell/QueryView';
import { navigateBack } from '../shell/navigateBack';
import { useDraftsQuery } from './queries';
import type { EditorState } from './useEditor';

export function CancelButton(): ReactNode {
  return <Button variant="plain" label="Cancel" onPress={navigateBack} />;
}

type EditorScreenProps = {
  editor: EditorState;
  title: string;
  saveLabel?: string;
  isSaving: boolean;
  onSave(): void;
  headerRight?: ReactNode;
  /** Replaces the Save button, for a question that Save raised. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every editor sheet: Cancel at the top, Save above the keyboard, and the lock gate over its fields. */
export function EditorScreen({
  editor,
  title,
  saveLabel = 'Save',
  isSaving,
  onSave,
  headerRight,
  footer,
  children,
}: EditorScreenProps): ReactNode {
  const isUnlocked = useHiddenBusinesses(editor.businessIds)?.length === 0;
  return (
    <Screen
      title={title}
      headerLeft={<CancelButton />}
      headerRight={headerRight}
      footer={
        isUnlocked && (footer ?? <Button variant="filled" label={saveLabel} isBusy={isSaving} onPress={onSave} />)
      }
    >
      <BusinessGate businessIds={editor.businessIds}>
        {editor.isDraftRestored && <Banner symbol="clock.arrow.circlepath" message="Your unsaved changes are back." />}
        {children}
      </BusinessGate>
    </Screen>
  );
}

type EditorLoaderProps<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/**
 * Renders a cancellable sheet until `query` and the drafts have loaded, then the editor. The editor then stays mounted
 * with the last data, so that neither a relock nor a failed refetch loses what the owner typed.
 */
export function EditorLoader<Data>({ query, children }: EditorLoaderProps<Data>): ReactNode {
  const areDraftsPending = useDraftsQuery().isPending;
  const [lastData, setLastData] = useState<Data>();
  if (!areDraftsPending && query.data !== undefined && query.data !== lastData) setLastData(query.data);

  if (lastData !== undefined) return children(lastData);
  return (
    <Screen title="" headerLeft={<CancelButton />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
