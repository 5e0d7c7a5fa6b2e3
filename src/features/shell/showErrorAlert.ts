import type { QueryClient } from '@tanstack/react-query';
import { describeError, PermissionDeniedError, UserFacingError } from '../../domain/errors/userFacingError';
import type { DialogAction } from '../../services/dialogs';
import type { Services } from '../../services/services';
import { BusinessLockedError } from '../../workflows/businesses/businessAccess';
import { unlockAndRefetch } from '../lock/unlockAndRefetch';

function listRecoveryActions(
  services: Services,
  queryClient: QueryClient,
  error: unknown,
): DialogAction<() => Promise<unknown>>[] {
  if (error instanceof PermissionDeniedError)
    return [{ label: 'Open Settings', value: services.systemLinks.openSettings }];
  if (error instanceof BusinessLockedError)
    return [{ label: 'Unlock', value: () => unlockAndRefetch(services, queryClient, error.businesses) }];
  return [];
}

export async function showErrorAlert(
  services: Services,
  queryClient: QueryClient,
  title: string,
  error: unknown,
): Promise<void> {
  if (!(error instanceof UserFacingError)) console.warn(title, error);
  const actions = listRecoveryActions(services, queryClient, error);
  const runRecovery = await services.dialogs.showAlert({
    title,
    message: describeError(error),
    actions,
    cancelLabel: 'OK',
  });
  await runRecovery?.().catch((recoveryError: unknown) => showErrorAlert(services, queryClient, title, recoveryError));
}
