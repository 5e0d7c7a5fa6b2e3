import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { getStoredFileUri } from '../../workflows/files/storedFiles';
import { SET_ASIDE_DIRECTORY } from '../../workflows/recovery/recoverDatabase';
import { useServices } from '../shell/servicesContext';
import { useShareDatabaseMutation } from './useShareDatabaseMutation';

/** Renders nothing unless a database has been set aside. */
export function SetAsideSection(): ReactNode {
  const { fileStorage } = useServices();
  const shareMutation = useShareDatabaseMutation(SET_ASIDE_DIRECTORY);
  const { data: directories = [] } = useQuery({
    queryKey: ['setAsideDatabases'],
    queryFn: () => fileStorage.listDirectory(getStoredFileUri(fileStorage, SET_ASIDE_DIRECTORY)),
  });
  if (directories.length === 0) return null;
  return (
    <ListSection footer="The records that couldn’t be opened are still on this iPhone, with their receipts.">
      <ListRow symbol="square.and.arrow.up" title="Share the set-aside file" onPress={() => shareMutation.mutate()} />
    </ListSection>
  );
}
