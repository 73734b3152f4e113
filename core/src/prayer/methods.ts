import { CalculationMethod, CalculationParameters } from 'adhan';

import type { Place } from './place';
import type { MethodSetting } from './settings';

/** The Gulf methods are selected only by `auto`, for pilgrims in transit. */
export type Method = Exclude<MethodSetting, 'auto'> | 'dubai' | 'qatar' | 'kuwait';

const METHOD_BY_COUNTRY: Record<string, Method> = {
  SA: 'ummAlQura',
  MY: 'jakim',
  ID: 'kemenag',
  SG: 'muis',
  // Brunei uses the same 20° and 18° angles as Kemenag.
  BN: 'kemenag',
  TR: 'diyanet',
  EG: 'egypt',
  PK: 'karachi',
  IN: 'karachi',
  BD: 'karachi',
  AF: 'karachi',
  US: 'isna',
  CA: 'isna',
  AE: 'dubai',
  QA: 'qatar',
  KW: 'kuwait',
};

// The four calibrated methods carry only their angles here; calibration.ts has their margins.
const PARAMETER_FACTORIES: Record<Method, () => CalculationParameters> = {
  ummAlQura: CalculationMethod.UmmAlQura,
  jakim: () => new CalculationParameters('Other', 18, 18),
  kemenag: () => new CalculationParameters('Other', 20, 18),
  muis: () => new CalculationParameters('Other', 20, 18),
  mwl: CalculationMethod.MuslimWorldLeague,
  isna: CalculationMethod.NorthAmerica,
  diyanet: CalculationMethod.Turkey,
  egypt: CalculationMethod.Egyptian,
  karachi: CalculationMethod.Karachi,
  dubai: CalculationMethod.Dubai,
  qatar: CalculationMethod.Qatar,
  kuwait: CalculationMethod.Kuwait,
};

const KELANTAN_ISHA_ANGLE = 17;

export function resolveMethod(place: Place, setting: MethodSetting): Method {
  return setting === 'auto' ? (METHOD_BY_COUNTRY[place.country] ?? 'mwl') : setting;
}

/** Returns a new `adhan` parameter object, which the caller may mutate. */
export function createParameters(method: Method, jakimZone?: string): CalculationParameters {
  const parameters = PARAMETER_FACTORIES[method]();
  if (method === 'jakim' && jakimZone?.startsWith('KTN'))
    parameters.ishaAngle = KELANTAN_ISHA_ANGLE;
  return parameters;
}
