import type { Room, UnusableReason } from '../contracts';

export const ROOM_LABELS: Record<Room, string> = {
  kitchen: 'Kitchen',
  bathroom: 'Bathroom',
  living: 'Living area',
  exterior: 'Exterior',
  bedroom: 'Bedroom',
};

export const UNUSABLE_LABELS: Record<UnusableReason, string> = {
  floorPlan: 'Floor plan',
  map: 'Map or aerial',
  logo: 'Logo or text',
  drawing: 'Drawing',
  notTheHome: 'Not the home',
  repeat: 'Repeat',
  unreadable: 'Unreadable',
};
