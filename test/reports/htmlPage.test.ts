import { getPageSize, renderHtmlPage } from '../../src/reports/htmlPage';
import { describeMethod, type ZoneScheme } from '../../src/reports/methodNote';

const SCHEME: ZoneScheme = { thresholds: [50, 60, 70, 85], mvpaFromZone: 3 };

test.each([
  ['GB', { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
  ['CA', { width: 612, height: 792 }],
])('the page size in %s is %j', (countryCode, expected) => {
  expect(getPageSize(countryCode)).toEqual(expected);
});

test('escapes the title', () => {
  const method = { zoneSchemes: [SCHEME], sources: [] };

  const html = renderHtmlPage({ title: '<b>x</b>', subtitle: '', bodyHtml: '', method });

  expect(html).toContain('<h1>&lt;b&gt;x&lt;/b&gt;</h1>');
});

describe('the method note', () => {
  test('states each distinct set of thresholds once', () => {
    const otherScheme: ZoneScheme = { ...SCHEME, thresholds: [40, 55, 70, 90] };

    const note = describeMethod({ zoneSchemes: [SCHEME, otherScheme, SCHEME], sources: [] });

    expect(note.match(/\d+%, \d+%, \d+% and \d+%/g)).toEqual([
      '50%, 60%, 70% and 85%',
      '40%, 55%, 70% and 90%',
    ]);
  });

  test('states the formula and the default maximum heart rate', () => {
    const zoneSchemes: ZoneScheme[] = [{ ...SCHEME, hrFormula: 'fox', defaultMaxHr: 195 }];

    expect(describeMethod({ zoneSchemes, sources: [] })).toContain(
      'Maximum heart rate is 220 − age (195 without an age)',
    );
  });

  test('says that a format 1 session has no recorded formula', () => {
    expect(describeMethod({ zoneSchemes: [SCHEME], sources: [] })).toContain(
      'The formula for maximum heart rate was not recorded.',
    );
  });

  test('lists only the sources used', () => {
    expect(describeMethod({ zoneSchemes: [SCHEME], sources: ['observed', 'observed'] })).toContain(
      'Sources: teacher observation (a rating counts for up to 5 min).',
    );
  });

  test('says that the app is not a medical device', () => {
    expect(describeMethod({ zoneSchemes: [], sources: [] })).toContain('not a medical device');
  });
});
