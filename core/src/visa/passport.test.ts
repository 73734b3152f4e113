import { createTravellerSchema, getEarliestPassportExpiry } from './passport';

const VALID_DETAILS = {
  fullName: 'Aminah binti Yusof',
  passportNo: 'A12345678',
  nationality: 'MY',
  passportExpiry: '2031-01-01',
};

const parseDetails = (overrides) =>
  createTravellerSchema('2027-03-01').safeParse({ ...VALID_DETAILS, ...overrides });

test.each([
  ['2027-03-01', '2027-09-01'],
  ['2026-08-31', '2027-02-28'],
  ['2027-08-31', '2028-02-29'],
  ['2027-12-31', '2028-06-30'],
])('arrival on %s needs a passport valid until %s', (arrival, expected) => {
  expect(getEarliestPassportExpiry(arrival)).toBe(expected);
});

test('accepts an expiry exactly six months after arrival', () => {
  expect(parseDetails({ passportExpiry: '2027-09-01' }).success).toBe(true);
});

test('rejects an expiry one day short of six months', () => {
  const { error } = parseDetails({ passportExpiry: '2027-08-31' });
  expect(error.issues[0].message).toBe('passportExpiresTooSoon');
});

test.each(['a12345678', ' A 1234 5678 ', 'a-1234-5678', 'A\u00A012345678'])(
  'normalises the passport number "%s"',
  (passportNo) => {
    expect(parseDetails({ passportNo }).data.passportNo).toBe('A12345678');
  },
);

test.each(['A12', 'A1234/5678', 'A1234567890123456'])(
  'rejects the passport number "%s"',
  (passportNo) => {
    expect(parseDetails({ passportNo }).error.issues[0].message).toBe('passportNumberFormat');
  },
);

test('accepts a single name', () => {
  expect(parseDetails({ fullName: ' Suparman ' }).data.fullName).toBe('Suparman');
});
