import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../services/haptics';

export const haptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
