import { formatCount } from '../../domain/text/formatting';
import type { AttentionRow } from '../home/attentionRow';
import { useConflictsQuery } from './queries';

export function useSyncAttentionRows(): AttentionRow[] {
  const conflictCount = useConflictsQuery().data?.length ?? 0;
  if (conflictCount === 0) return [];
  return [
    {
      key: 'conflicts',
      symbol: 'arrow.triangle.branch',
      title: `${formatCount(conflictCount, 'record')} changed on two devices`,
      subtitle: 'Choose which version to keep',
      href: '/conflicts',
    },
  ];
}
