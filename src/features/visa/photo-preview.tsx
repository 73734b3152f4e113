import {
  getAttachmentPath,
  PHOTO_ASPECT_RATIOS,
  type PhotoKind,
  type VisaPhoto,
} from '@marhala/core/visa';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useLiveDoc } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { Icon, makeStyles, radius, space, Text } from '@/ui';
import { useStrings } from './strings';

const PLACEHOLDER_ICONS = {
  passportPhoto: 'card-account-details-outline',
  portrait: 'account-box-outline',
} as const;

interface PhotoPreviewProps {
  applicationId: string;
  kind: PhotoKind;
  /** A photo cropped on this screen. It replaces the stored one, which is then not downloaded. */
  localJpegBase64?: string;
}

export function PhotoPreview({
  applicationId,
  kind,
  localJpegBase64,
}: PhotoPreviewProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const styles = useStyles();
  const stored = useLiveDoc<VisaPhoto>(
    localJpegBase64 ? null : getAttachmentPath(applicationId, kind),
  );
  const jpegBase64 = localJpegBase64 ?? stored.data?.jpegBase64;
  const loadingText = common(stored.status === 'loading' ? 'loading' : 'unreachable');
  return (
    <View style={[styles.frame, { aspectRatio: PHOTO_ASPECT_RATIOS[kind] }]}>
      {jpegBase64 ? (
        <Image
          accessibilityLabel={t(`step.${kind}`)}
          source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <>
          <Icon name={PLACEHOLDER_ICONS[kind]} size={48} color="muted" />
          <Text variant="detail" color="muted" center>
            {stored.data === null ? t('photo.missing') : loadingText}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: color.inset,
  },
  image: { width: '100%', height: '100%' },
}));
