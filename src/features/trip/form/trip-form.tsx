import { zodResolver } from '@hookform/resolvers/zod';
import { tripSchema, validateTrip, type TripDetails } from '@marhala/core/trip';
import { getProblemText } from '@marhala/core/trip-text';
import { useMemo, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLanguage } from '@/platform/i18n';
import { Button, Screen, Text, useLeaveGuard } from '@/ui';
import { DateFields } from './date-fields';
import { FlightFields } from './flight-fields';
import { PaceCards } from './pace-cards';
import { PartyFields } from './party-fields';
import { StayFields } from './stay-fields';

interface TripFormProps {
  title: string;
  submitLabel: string;
  initialDetails: TripDetails;
  /** Shows the flight fields first and expanded. */
  showsFlightsFirst?: boolean;
  /** Drawn above the submit button while the values are valid. */
  renderSummary?(details: TripDetails): ReactNode;
  /** Call `releaseLeaveGuard` after saving, before navigating away. */
  onSubmit(details: TripDetails, releaseLeaveGuard: () => void): void;
}

export function TripForm({
  title,
  submitLabel,
  initialDetails,
  showsFlightsFirst = false,
  renderSummary,
  onSubmit,
}: TripFormProps): ReactNode {
  const language = useLanguage();
  const { control, formState, handleSubmit, setValue } = useForm<TripDetails>({
    resolver: zodResolver(tripSchema),
    defaultValues: initialDetails,
  });
  const values = useWatch({ control });
  const details = useMemo(() => ({ ...initialDetails, ...values }), [initialDetails, values]);
  const releaseLeaveGuard = useLeaveGuard(formState.isDirty);
  const hasDates = details.arrival !== '';
  const problem = formState.isSubmitted || hasDates ? validateTrip(details) : null;
  const problemText = problem ? getProblemText(problem, language) : undefined;

  function getError(...fields: (keyof TripDetails)[]): string | undefined {
    return problem && fields.includes(problem.field) ? problemText : undefined;
  }

  function changeDetails(changes: Partial<TripDetails>): void {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field as keyof TripDetails, value, { shouldDirty: true });
    }
  }

  const fieldProps = { details, onChange: changeDetails };
  const flightFields = (
    <FlightFields
      {...fieldProps}
      startsExpanded={showsFlightsFirst}
      error={getError('landingTime', 'takeoffTime')}
    />
  );

  return (
    <Screen
      title={title}
      parent="/trip"
      footer={
        <>
          {problemText ? (
            <Text variant="label" color="danger" center>
              {problemText}
            </Text>
          ) : null}
          {hasDates && !problem && renderSummary?.(details)}
          <Button
            label={submitLabel}
            disabled={problem !== null}
            onPress={handleSubmit((validDetails) => onSubmit(validDetails, releaseLeaveGuard))}
          />
        </>
      }
    >
      {showsFlightsFirst && flightFields}
      <DateFields {...fieldProps} error={getError('arrival', 'departure')} />
      {hasDates && <StayFields {...fieldProps} error={getError('meccaNights', 'medinaNights')} />}
      <PaceCards {...fieldProps} />
      <PartyFields {...fieldProps} />
      {!showsFlightsFirst && flightFields}
    </Screen>
  );
}
