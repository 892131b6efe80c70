export const NOTIFICATION_TOPICS = [
  { name: 'results', icon: 'checkmark-done-outline' },
  { name: 'schedule', icon: 'calendar-outline' },
  { name: 'scoring', icon: 'clipboard-outline' },
] as const;
