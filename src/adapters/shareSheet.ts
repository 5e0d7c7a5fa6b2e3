import { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '../services/shareSheet';

export const shareSheet: ShareSheet = { shareFile: (uri) => shareAsync(uri) };
