import type { QueryClient } from '@tanstack/react-query';
import { unlockBusinesses, type UnlockServices } from '../../workflows/businesses/unlockBusinesses';

/** An unlock writes nothing to the database, so it refetches the queries itself. Returns false on a cancel. */
export async function unlockAndRefetch(
  services: UnlockServices,
  queryClient: QueryClient,
  businesses: { id: string }[],
): Promise<boolean> {
  const isUnlocked = await unlockBusinesses(
    services,
    businesses.map(({ id }) => id),
  );
  if (isUnlocked) await queryClient.invalidateQueries();
  return isUnlocked;
}
