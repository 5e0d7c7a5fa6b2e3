import { describeError, PermissionDeniedError, UserFacingError } from '../../domain/errors/userFacingError';
import type { Services } from '../../services/services';

export async function showErrorAlert(
  { dialogs, systemLinks }: Pick<Services, 'dialogs' | 'systemLinks'>,
  title: string,
  error: unknown,
): Promise<void> {
  if (!(error instanceof UserFacingError)) console.warn(title, error);
  const shouldOpenSettings = await dialogs.showAlert({
    title,
    message: describeError(error),
    actions: error instanceof PermissionDeniedError ? [{ label: 'Open Settings', value: true }] : [],
    cancelLabel: 'OK',
  });
  if (shouldOpenSettings) await systemLinks.openSettings();
}
