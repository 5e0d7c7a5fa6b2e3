import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeSyncStatus, formatRelativeTime } from '../../domain/sync/describeSyncState';
import type { SyncState } from '../../domain/sync/syncState';
import { formatCount } from '../../domain/text/formatting';
import type { Services } from '../../services/services';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import {
  approveCurrentAccount,
  disableSync,
  disableSyncAndRemoveCopy,
  enableSync,
} from '../../workflows/sync/configureSync';
import { runSync } from '../../workflows/sync/runSync';
import { QueryView } from '../shell/QueryView';
import { useServices } from '../shell/servicesContext';
import { SyncPausedBanner } from './SyncPausedBanner';
import { useSyncStateQuery } from './queries';
import { useSyncAttentionRows } from './useSyncAttentionRows';

async function confirmAndDisableSync(services: Services): Promise<void> {
  const runAction = await services.dialogs.showActionSheet({
    title: 'Turn off iCloud sync?',
    message:
      'Your records stay on this iPhone. To remove the iCloud copy for good, turn sync off on your other devices first.',
    actions: [
      { label: 'Turn off and keep the iCloud copy', value: disableSync },
      { label: 'Turn off and remove the iCloud copy', value: disableSyncAndRemoveCopy, isDestructive: true },
    ],
    cancelLabel: 'Cancel',
  });
  await runAction?.(services);
}

async function confirmAndApproveAccount(services: Services): Promise<void> {
  const isApproved = await services.dialogs.showAlert({
    title: 'Sync with this iCloud account?',
    message:
      'Every record and receipt on this iPhone, locked businesses included, will be uploaded to it and combined with any that it already has.',
    actions: [{ label: 'Upload and sync', value: true }],
    cancelLabel: 'Cancel',
  });
  if (isApproved) await approveCurrentAccount(services);
}

function SyncStatus({ state }: { state: SyncState }): ReactNode {
  const services = useServices();
  const attentionRows = useSyncAttentionRows();
  const needsApproval = state.status === 'accountChanged';
  const syncMutation = useMutation<unknown>({
    mutationFn: () => (needsApproval ? confirmAndApproveAccount(services) : runSync(services)),
    meta: { errorTitle: 'Couldn’t sync' },
  });
  return (
    <>
      <SyncPausedBanner hasDetailsButton={false} />
      {state.unreadableFileCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(state.unreadableFileCount, 'file')} in iCloud couldn’t be read yet. The rest is synced, and the app keeps trying.`}
        />
      )}
      <ListSection>
        <ListRow title="Status" value={describeSyncStatus(state)} valueColor="textSecondary" />
        <ListRow
          title="Last synced"
          value={state.lastSuccessAt === null ? 'Not yet' : formatRelativeTime(services.clock, state.lastSuccessAt)}
          valueColor="textSecondary"
        />
        {attentionRows.map(({ key, ...row }) => (
          <LinkRow key={key} {...row} />
        ))}
      </ListSection>
      <Button
        label={needsApproval ? 'Sync with this account' : 'Sync now'}
        symbol="arrow.triangle.2.circlepath"
        isBusy={syncMutation.isPending}
        onPress={syncMutation.mutate}
      />
    </>
  );
}

export function SyncScreen(): ReactNode {
  const services = useServices();
  const { mutate: setIsEnabled } = useMutation({
    mutationFn: (isEnabled: boolean) => (isEnabled ? enableSync(services) : confirmAndDisableSync(services)),
    meta: { errorTitle: 'Couldn’t change iCloud sync' },
  });
  return (
    <Screen title="iCloud sync">
      <QueryView query={useSyncStateQuery()}>
        {(state) => (
          <>
            <ListSection footer="Keeps your records and receipts in your private iCloud, and the same on each of your devices. Locked businesses stay locked.">
              <SwitchRow title="Sync with iCloud" isOn={state !== null} onChange={setIsEnabled} />
            </ListSection>
            {state && <SyncStatus state={state} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
