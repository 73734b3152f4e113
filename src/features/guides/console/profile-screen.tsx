import { zodResolver } from '@hookform/resolvers/zod';
import type { Profile } from '@marhala/core/account';
import {
  createGuideProfileSchema,
  DAILY_RATE_RANGE,
  GUIDE_CURRENCY,
  GUIDE_LANGUAGES,
  MAX_BIO_LENGTH,
  NEW_GUIDE_FIELDS,
  type GuideContact,
  type GuideLanguage,
  type Mutawwif,
} from '@marhala/core/guides';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { LiveContent, RoleOnly, useServerAction } from '@/features/account';
import { AmountField } from '@/features/checkout';
import { useLiveDoc, writeDocs } from '@/platform/backend';
import { useCommon, useFormat, useLanguage } from '@/platform/i18n';
import {
  ActionButton,
  Chip,
  FieldFrame,
  FormField,
  goBack,
  Row,
  Screen,
  toast,
  useLeaveGuard,
} from '@/ui';
import { useOwnGuideProfile } from '../queries';
import { useStrings } from '../strings';

interface LanguagesFieldProps {
  value: GuideLanguage[];
  error?: string;
  onChange(languages: GuideLanguage[]): void;
}

function LanguagesField({ value, error, onChange }: LanguagesFieldProps): ReactNode {
  const t = useStrings();

  function toggleLanguage(language: GuideLanguage): void {
    onChange(
      value.includes(language) ? value.filter((other) => other !== language) : [...value, language],
    );
  }

  return (
    <FieldFrame label={t('profile.languages')} error={error}>
      <Row gap="sm" wrap>
        {GUIDE_LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={t(`language.${language}`)}
            icon={value.includes(language) ? 'check' : 'plus'}
            selected={value.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

interface ProfileFormProps {
  profile: Profile;
  /** Both are null before the first save. */
  guide: Mutawwif | null;
  contact: GuideContact | null;
}

function ProfileForm({ profile, guide, contact }: ProfileFormProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const action = useServerAction();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createGuideProfileSchema(useLanguage())),
    // `values` follows the server, so that a cached copy never overwrites a newer profile.
    values: {
      name: guide?.name ?? profile.displayName,
      bio: guide?.bio ?? '',
      languages: guide?.languages ?? [],
      dailyRateCents: guide ? format.number(guide.dailyRateCents / 100, 2) : '',
      phone: contact?.phone ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const releaseLeaveGuard = useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  const saveProfile = handleSubmit(async ({ phone, ...formFields }) => {
    const path = `mutawwifs/${profile.id}`;
    const fields = { ...formFields, awaitingReview: !guide?.verified };
    const succeeded = await action.run(() =>
      writeDocs([
        guide
          ? { path, update: fields }
          : { path, set: { ...NEW_GUIDE_FIELDS, ...fields, profileId: profile.id } },
        { path: `guideContacts/${profile.id}`, set: { phone } },
      ]),
    );
    if (!succeeded) return;
    releaseLeaveGuard();
    toast(t('profile.saved'));
    goBack('/guide-console');
  });

  return (
    <Screen
      title={t('console.profile.title')}
      parent="/guide-console"
      footer={<ActionButton action={action} label={common('action.save')} onPress={saveProfile} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="bio"
        label={t('profile.bio')}
        help={t('profile.bioHelp')}
        limit={MAX_BIO_LENGTH}
        multiline
      />
      <Controller
        control={control}
        name="languages"
        render={({ field, fieldState }) => (
          <LanguagesField
            value={field.value}
            error={fieldState.error && t('profile.languagesRequired')}
            onChange={field.onChange}
          />
        )}
      />
      <AmountField
        control={control}
        name="dailyRateCents"
        label={t('profile.rate')}
        help={t('profile.rateHelp')}
        currency={GUIDE_CURRENCY}
        range={DAILY_RATE_RANGE}
      />
      <FormField
        control={control}
        name="phone"
        label={t('phone.label')}
        help={t('phone.guideHelp')}
        messages={{ invalidPhone: t('phone.invalid') }}
        placeholder="+966 50 123 4567"
        inputMode="tel"
        autoComplete="tel"
      />
    </Screen>
  );
}

function ProfileLoader({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings();
  const guide = useOwnGuideProfile(profile.id);
  const contact = useLiveDoc<GuideContact>(`guideContacts/${profile.id}`, { saveFor: 'account' });
  if (guide.data !== undefined && contact.data !== undefined) {
    return <ProfileForm profile={profile} guide={guide.data} contact={contact.data} />;
  }
  return (
    <Screen title={t('console.profile.title')} parent="/guide-console">
      <LiveContent<unknown> live={guide.data === undefined ? guide : contact}>
        {() => null}
      </LiveContent>
    </Screen>
  );
}

export function GuideProfileScreen(): ReactNode {
  const t = useStrings();
  return (
    <RoleOnly only="mutawwif" title={t('console.profile.title')}>
      {(profile) => <ProfileLoader profile={profile} />}
    </RoleOnly>
  );
}
