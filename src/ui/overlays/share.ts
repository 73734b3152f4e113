import { setStringAsync } from 'expo-clipboard';
import { commonIn, currentLanguage } from '@/platform/i18n';
import { sharing } from '@/platform/sharing';
import type { SharedFile } from '@/platform/sharing/types';
import { toast } from './toast';

async function report(outcome: Promise<'shared' | 'copied' | void>): Promise<void> {
  const t = commonIn(currentLanguage());
  try {
    if ((await outcome) === 'copied') toast(t('copied'));
  } catch {
    toast(t('failed'), { tone: 'danger' });
  }
}

export const shareText = (text: string): Promise<void> => report(sharing.shareText(text));
export const shareFile = (file: SharedFile): Promise<void> => report(sharing.shareFile(file));
export const copyText = (text: string): Promise<void> =>
  report(setStringAsync(text).then(() => 'copied'));
