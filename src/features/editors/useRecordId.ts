import { useState } from 'react';
import { useServices } from '../shell/servicesContext';

/** Returns `existingId`, or an id allocated when the editor opens, which makes a repeated Save idempotent. */
export function useRecordId(existingId: string | undefined): string {
  const { idGenerator } = useServices();
  const [id] = useState(() => existingId ?? idGenerator.generateId());
  return id;
}
