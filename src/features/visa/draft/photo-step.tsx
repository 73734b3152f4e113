import { isPhotoLargeEnough, type PhotoKind } from '@marhala/core/visa';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  deleteTemporaryImages,
  pickImage,
  requestCameraPermission,
  type LocalImage,
  type PhotoSource,
} from '@/platform/photos';
import { Button, Column, FieldError, Text } from '@/ui';
import { PhotoPreview } from '../photo-preview';
import { useStrings } from '../strings';
import { CropSheet } from './crop-sheet';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;

interface PhotoStepProps {
  applicationId: string;
  kind: PhotoKind;
  localJpegBase64: string | undefined;
  onChange(jpegBase64: string): void;
}

export function PhotoStep({ onChange, ...preview }: PhotoStepProps): ReactNode {
  const t = useStrings();
  const { kind } = preview;
  const [activeSource, setActiveSource] = useState<PhotoSource>();
  const [pickedImage, setPickedImage] = useState<LocalImage | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function discardPickedImage(message?: string): void {
    setPickedImage(null);
    setErrorMessage(message);
    deleteTemporaryImages();
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await requestCameraPermission())) {
      setErrorMessage(t('photo.cameraDenied'));
      return;
    }
    setActiveSource(source);
    try {
      const image = await pickImage(source);
      if (image && !isPhotoLargeEnough(image)) {
        discardPickedImage(t('photo.tooSmall', { width: image.width, height: image.height }));
      } else {
        setPickedImage(image);
      }
    } catch {
      discardPickedImage(t('photo.unreadable'));
    } finally {
      setActiveSource(undefined);
    }
  }

  return (
    <>
      <Text color="soft">{t(`photo.hint.${kind}`)}</Text>
      <View style={kind === 'portrait' && styles.portrait}>
        <PhotoPreview {...preview} />
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <Column gap="sm">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="tonal"
            icon={icon}
            label={t(`photo.${source}`)}
            busy={activeSource === source}
            onPress={() => pickPhoto(source)}
          />
        ))}
      </Column>
      {pickedImage && (
        <CropSheet
          kind={kind}
          pickedImage={pickedImage}
          onClose={() => discardPickedImage()}
          onConfirm={(jpegBase64) => {
            onChange(jpegBase64);
            discardPickedImage();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ portrait: { width: '70%', alignSelf: 'center' } });
