import type { ReactNode } from 'react';
import type { Live } from '@/platform/backend';
import { useCommon, useFormat } from '@/platform/i18n';
import { Banner, Skeleton, StateView } from '@/ui';
import { promptSignIn } from './sign-in-sheet';
import { useStrings } from './strings';

const ICONS = { offline: 'wifi-off', unreachable: 'cloud-off-outline' } as const;

/** Says that what is shown is a saved copy, and from when. While live, it draws nothing. */
export function SavedBanner({ live }: { live: Live<unknown> }): ReactNode {
  const common = useCommon();
  const format = useFormat();
  const { status, savedAt } = live;
  if (!savedAt || (status !== 'offline' && status !== 'unreachable')) return null;
  return (
    <Banner
      tone="warning"
      icon={ICONS[status]}
      title={common(status)}
      message={common('savedAt', { moment: format.moment(savedAt) })}
      action={
        status === 'unreachable'
          ? { label: common('action.retry'), onPress: live.refresh }
          : undefined
      }
    />
  );
}

interface LiveContentProps<Data> {
  live: Live<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Server data with its loading, saved, offline, unreachable and sign-in states. */
export function LiveContent<Data>({
  live,
  skeleton = <Skeleton />,
  children,
}: LiveContentProps<Data>): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const { data, status, refresh } = live;

  if (data !== undefined) {
    return (
      <>
        <SavedBanner live={live} />
        {children(data)}
      </>
    );
  }
  if (status === 'denied') {
    const action = {
      label: common('action.signIn'),
      onPress: () => void promptSignIn().then(refresh),
    };
    return (
      <StateView
        icon="account-lock-outline"
        title={t('gate.title')}
        message={t('denied.message')}
        action={action}
      />
    );
  }
  if (status === 'offline' || status === 'unreachable') {
    const action = { label: common('action.retry'), onPress: refresh };
    return (
      <StateView
        tone="warning"
        icon={ICONS[status]}
        title={common(status)}
        message={common(`${status}Help`)}
        action={action}
      />
    );
  }
  return skeleton;
}
