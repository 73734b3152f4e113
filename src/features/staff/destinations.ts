import { WAITING_DUAS, WAITING_REFUNDS } from '@/features/giving';
import { WAITING_BOOKINGS, WAITING_GUIDES } from '@/features/guides';
import { WAITING_POLICIES } from '@/features/insurance';
import { WAITING_SACRIFICES } from '@/features/sacrifices';
import { WAITING_VISAS } from '@/features/visa';

// Each `name` is a route segment under /staff, and a translation key.

export const QUEUES = [
  { name: 'visas', query: WAITING_VISAS, icon: 'passport', tone: 'info' },
  { name: 'policies', query: WAITING_POLICIES, icon: 'shield-check-outline', tone: 'info' },
  { name: 'sacrifices', query: WAITING_SACRIFICES, icon: 'sheep', tone: 'gold' },
  { name: 'duas', query: WAITING_DUAS, icon: 'email-heart-outline', tone: 'violet' },
  { name: 'refunds', query: WAITING_REFUNDS, icon: 'cash-refund', tone: 'danger' },
  { name: 'guides', query: WAITING_GUIDES, icon: 'account-check-outline', tone: 'accent' },
  { name: 'bookings', query: WAITING_BOOKINGS, icon: 'calendar-account-outline', tone: 'accent' },
] as const;

export const PUBLISHERS = [
  { name: 'updates', icon: 'bullhorn', gradient: 'steel' },
  { name: 'imams', icon: 'mosque', gradient: 'amber' },
] as const;

export const TOOL_GROUPS = [
  {
    group: 'catalogue',
    tools: [
      { name: 'causes', icon: 'hand-heart-outline', tone: 'accent' },
      { name: 'animals', icon: 'tag-outline', tone: 'gold' },
      { name: 'visa-fee', icon: 'cash', tone: 'info' },
      { name: 'plans', icon: 'shield-edit-outline', tone: 'info' },
    ],
  },
  {
    group: 'administration',
    tools: [
      { name: 'people', icon: 'account-key-outline', tone: 'violet' },
      { name: 'audit', icon: 'history', tone: 'muted' },
    ],
  },
] as const;
