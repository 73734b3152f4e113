import {
  createInitialCrop,
  PHOTO_ASPECT_RATIOS,
  zoomCrop,
  type PhotoKind,
} from '@marhala/core/visa';
import { useState, type ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { rotateImageClockwise, type LocalImage } from '@/platform/photos';
import { Button, FieldError, IconButton, Row, Sheet, Text } from '@/ui';
import { useStrings } from '../strings';
import { CropViewport } from './crop-viewport';
import { encodePhoto } from './encode-photo';

const ZOOM_STEP = 1.25;

interface CropSheetProps {
  kind: PhotoKind;
  pickedImage: LocalImage;
  onConfirm(jpegBase64: string): void;
  onClose(): void;
}

export function CropSheet({ kind, pickedImage, onConfirm, onClose }: CropSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const [image, setImage] = useState(pickedImage);
  const [crop, setCrop] = useState(() => createInitialCrop(image, PHOTO_ASPECT_RATIOS[kind]));
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  function runImageTask(task: () => Promise<void>): void {
    setStatus('busy');
    task().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  async function rotateImage(): Promise<void> {
    const rotatedImage = await rotateImageClockwise(image);
    setImage(rotatedImage);
    setCrop(createInitialCrop(rotatedImage, PHOTO_ASPECT_RATIOS[kind]));
  }

  async function confirmCrop(): Promise<void> {
    onConfirm(await encodePhoto(image, crop));
  }

  return (
    <Sheet
      title={t('crop.title')}
      onClose={onClose}
      // The header does not scroll, so the sheet's ScrollView cannot take the drag gesture.
      header={<CropViewport kind={kind} image={image} crop={crop} onChange={setCrop} />}
      footer={
        <Button
          icon="check"
          label={t('crop.confirm')}
          busy={status === 'busy'}
          onPress={() => runImageTask(confirmCrop)}
        />
      }
    >
      <Row justify="center" gap="lg">
        <IconButton
          variant="tonal"
          icon="magnify-minus-outline"
          label={t('crop.zoomOut')}
          onPress={() => setCrop(zoomCrop(crop, image, 1 / ZOOM_STEP))}
        />
        <IconButton
          variant="tonal"
          icon="magnify-plus-outline"
          label={t('crop.zoomIn')}
          onPress={() => setCrop(zoomCrop(crop, image, ZOOM_STEP))}
        />
        <IconButton
          variant="tonal"
          icon="rotate-right"
          label={t('crop.rotate')}
          disabled={status === 'busy'}
          onPress={() => runImageTask(rotateImage)}
        />
      </Row>
      <Text variant="detail" color="muted" center>
        {t(`crop.hint.${kind}`)}
      </Text>
      {status === 'failed' && <FieldError message={common('failed')} />}
    </Sheet>
  );
}
