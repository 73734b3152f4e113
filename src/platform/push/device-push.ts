import type { Push } from '@/services/push';

export const devicePush: Push = {};
