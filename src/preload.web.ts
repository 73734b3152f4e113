import { loadArabicFont, loadDateDialogs } from '@/ui';

// Most needed first. A feature's `screens` may export `preloadData` to fetch its text or data too.
const LOADERS: (() => Promise<object | void>)[] = [
  () => import('@/features/prayer/screens'),
  () => import('@/features/trip/screens'),
  () => import('@/features/checklist/screens'),
  () => import('@/features/quran/screens'),
  loadArabicFont,
  () => import('@/features/duas/screens'),
  () => import('@/features/rites/screens'),
  () => import('@/features/qibla/screens'),
  loadDateDialogs,
  () => import('@/features/me/screens'),
  () => import('@/features/settings/screens'),
  () => import('@/features/giving/screens'),
  () => import('@/features/sacrifices/screens'),
  () => import('@/features/activity/screens'),
  () => import('@/features/updates/screens'),
  () => import('@/features/imams/screens'),
  () => import('@/features/guides/screens'),
  () => import('@/features/insurance/screens'),
  () => import('@/features/visa/screens'),
];

// On a slow device, a screen opened from a link may still be loading its own code and text.
const START_DELAY_MS = 500;
const STEP_DELAY_MS = 30;

function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

async function loadAll(): Promise<void> {
  await waitForTimeout(START_DELAY_MS);
  for (const load of LOADERS) {
    const screens = (await load()) as { preloadData?(): Promise<unknown> } | undefined;
    await screens?.preloadData?.();
    await waitForTimeout(STEP_DELAY_MS);
  }
  document.documentElement.dataset.readyOffline = 'true';
}

/** A browser fetches code as it goes, so fetch the rest now, in case the signal drops. */
export function preloadScreens(): void {
  loadAll().catch(() => window.addEventListener('online', preloadScreens, { once: true }));
}
