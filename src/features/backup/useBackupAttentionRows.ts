import { useQuery } from '@tanstack/react-query';
import { isBackupOverdue } from '../../workflows/backup/saveBackup';
import type { AttentionRow } from '../home/attentionRow';
import { useServices } from '../shell/servicesContext';

export function useBackupAttentionRows(): AttentionRow[] {
  const services = useServices();
  const { data: isOverdue } = useQuery({ queryKey: ['isBackupOverdue'], queryFn: () => isBackupOverdue(services) });
  if (!isOverdue) return [];
  return [
    {
      key: 'backup',
      symbol: 'externaldrive',
      title: 'Save a backup',
      subtitle: 'None in over 30 days',
      href: '/backup',
    },
  ];
}
