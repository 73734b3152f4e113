import {
  createTravellerSchema,
  PHOTO_ASPECT_RATIOS,
  PHOTO_KINDS,
  type PhotoKind,
  type TravellerDetails,
  type VisaDraft,
  type VisaFee,
} from '@marhala/core/visa';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useFormat } from '@/platform/i18n';
import { Banner, Card, Divider, Fact, Row } from '@/ui';
import { PhotoPreview } from '../photo-preview';
import { useStrings } from '../strings';
import { TravellerFacts } from '../traveller-facts';

interface ReviewStepProps {
  draft: VisaDraft;
  control: Control<TravellerDetails>;
  localPhotos: Partial<Record<PhotoKind, string>>;
  fee: VisaFee | null | undefined;
}

export function ReviewStep({ draft, control, localPhotos, fee }: ReviewStepProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const values = useWatch({ control });
  const { data: normalizedValues } = createTravellerSchema(draft.arrival).safeParse(values);
  return (
    <>
      <Row>
        {PHOTO_KINDS.map((kind) => (
          <View key={kind} style={{ flex: PHOTO_ASPECT_RATIOS[kind] }}>
            <PhotoPreview
              applicationId={draft.id}
              kind={kind}
              localJpegBase64={localPhotos[kind]}
            />
          </View>
        ))}
      </Row>
      <Card>
        <TravellerFacts details={normalizedValues ?? values} />
        <Fact label={t('field.arrival')} value={format.date(draft.arrival)} />
        {fee && (
          <>
            <Divider />
            <Fact strong label={t('field.fee')} value={format.money(fee.feeCents, fee.currency)} />
          </>
        )}
      </Card>
      <Banner message={t(fee === null ? 'error.feeNotSet' : 'draft.submitHelp')} />
    </>
  );
}
