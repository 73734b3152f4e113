import { AIRPORTS, resolveTrip, TRANSPORTS } from '@marhala/core/trip';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  FieldFrame,
  GroupedList,
  Icon,
  ListRow,
  Segments,
  TimeField,
} from '@/ui';
import { useStrings } from '../strings';
import type { TripFieldProps } from './field-props';

const FLIGHTS = [
  { timeField: 'landingTime', airportField: 'arrivalAirport' },
  { timeField: 'takeoffTime', airportField: 'departureAirport' },
] as const;

export const NO_FLIGHT_DETAILS = {
  landingTime: null,
  takeoffTime: null,
  arrivalAirport: null,
  departureAirport: null,
  transport: null,
};

function FlightInputs({ details, error, onChange }: TripFieldProps): ReactNode {
  const t = useStrings();
  const resolvedTrip = resolveTrip(details);
  return (
    <>
      {FLIGHTS.map(({ timeField, airportField }) => (
        <Card key={timeField}>
          <TimeField
            label={t(`form.${timeField}`)}
            placeholder={t('form.assumedTime', { time: resolvedTrip[timeField] })}
            help={t('form.saudiTime')}
            error={timeField === 'takeoffTime' ? error : undefined}
            value={details[timeField] ?? undefined}
            onChange={(time) => onChange({ [timeField]: time })}
          />
          <FieldFrame label={t(`form.${airportField}`)}>
            <Segments
              label={t(`form.${airportField}`)}
              options={AIRPORTS.map((value) => ({ value, label: t(`airport.${value}`) }))}
              value={resolvedTrip[airportField]}
              onChange={(airport) => onChange({ [airportField]: airport })}
            />
          </FieldFrame>
        </Card>
      ))}
      {details.medinaNights > 0 && (
        <Card>
          <FieldFrame label={t('form.transport')}>
            <Segments
              label={t('form.transport')}
              options={TRANSPORTS.map((value) => ({ value, label: t(`transport.${value}`) }))}
              value={resolvedTrip.transport}
              onChange={(transport) => onChange({ transport })}
            />
          </FieldFrame>
        </Card>
      )}
      <Button
        variant="text"
        label={t('form.clearFlights')}
        onPress={() => onChange(NO_FLIGHT_DETAILS)}
      />
    </>
  );
}

export function FlightFields({
  startsExpanded,
  ...fieldProps
}: TripFieldProps & { startsExpanded: boolean }): ReactNode {
  const t = useStrings();
  const [isExpandedByUser, setExpandedByUser] = useState(startsExpanded);
  const isExpanded = isExpandedByUser || Boolean(fieldProps.error);
  return (
    <Column>
      <GroupedList>
        <ListRow
          icon="airplane"
          tone="info"
          title={t('form.flights')}
          detail={t('form.flightsHelp')}
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />}
          onPress={() => setExpandedByUser(!isExpanded)}
        />
      </GroupedList>
      {isExpanded && <FlightInputs {...fieldProps} />}
    </Column>
  );
}
