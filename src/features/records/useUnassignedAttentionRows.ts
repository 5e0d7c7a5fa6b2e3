import { useQuery } from '@tanstack/react-query';
import { countUnassignedRecords } from '../../database/unassignedRepository';
import { formatCount } from '../../domain/text/formatting';
import type { AttentionRow } from '../home/attentionRow';
import { useServices } from '../shell/servicesContext';

export function useUnassignedAttentionRows(): AttentionRow[] {
  const { database } = useServices();
  const recordCount = useQuery({ queryKey: ['unassignedCount'], queryFn: () => countUnassignedRecords(database) }).data;
  if (!recordCount) return [];
  return [
    {
      key: 'unassigned',
      symbol: 'questionmark.circle',
      title: `${formatCount(recordCount, 'record needs', 'records need')} a business`,
      href: '/unassigned',
    },
  ];
}
