import { getGeomagneticField } from './geomagnetic-model';

const SEATTLE = { latitude: 47.6, longitude: -122.3 };

afterEach(() => jest.restoreAllMocks());

test("matches NOAA's test value for 33° S, 109° E at 51 km", () => {
  const coordinates = { latitude: -33, longitude: 109 };

  expect(getGeomagneticField(coordinates, new Date('2025-01-01T00:00:00Z'), 51_000)).toEqual({
    declinationDegrees: -5.49,
    dipDegrees: -67.5,
    strengthMicrotesla: expect.closeTo(57.0548, 3),
  });
});

test("keeps the model's last declination after its expiry", () => {
  const lastField = getGeomagneticField(SEATTLE, new Date('2029-12-31T12:00:00Z'));

  const laterField = getGeomagneticField(SEATTLE, new Date('2035-06-01'));

  expect(laterField.declinationDegrees).toBeCloseTo(lastField.declinationDegrees, 1);
});

test.each(['1970-01-01', '2030-01-01', '2040-01-01'])('logs no warning on %s', (date) => {
  const warn = jest.spyOn(console, 'warn');
  // magvar warns only once per module instance.
  jest.resetModules();
  const model = jest.requireActual<typeof import('./geomagnetic-model')>('./geomagnetic-model');

  model.getGeomagneticField(SEATTLE, new Date(date));

  expect(warn).not.toHaveBeenCalled();
});
