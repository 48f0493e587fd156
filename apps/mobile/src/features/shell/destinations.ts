export const TABS = [
  { name: 'search', href: '/', icon: 'search' },
  { name: 'saved', href: '/saved', icon: 'heart' },
  { name: 'watches', href: '/watches', icon: 'notifications' },
  { name: 'concierge', href: '/concierge', icon: 'chatbubble-ellipses' },
  { name: 'profile', href: '/profile', icon: 'person' },
] as const;

export const PULSE = { name: 'pulse', href: '/pulse', icon: 'pulse' } as const;
