import { mapZones } from '../../src/domain/zones';
import { renderStudentHtml } from '../../src/reports/studentHtml';
import { describeStudentResult } from '../../src/reports/studentText';
import { FORMATTERS } from '../support/sessionReport';
import {
  buildAnaReport,
  buildStudentReports,
  REPORT_PERIOD,
  type EndedSessionSeed,
} from '../support/termReport';

const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_7 = { start: '2027-01-07T10:05' };

function renderHtml(...sessions: EndedSessionSeed[]) {
  return renderStudentHtml([buildAnaReport(...sessions)], REPORT_PERIOD, {}, FORMATTERS);
}

test.each<[EndedSessionSeed[], string]>([
  [
    [JANUARY_5, { ...JANUARY_7, mvpaMinutes: 5 }],
    'Ana reached the target of 20 active minutes in 1 of the 2 lessons that were measured.',
  ],
  [
    [JANUARY_5, { ...JANUARY_7, targetMinutes: 12.5 }],
    'Ana reached the target of 12.5 to 20 active minutes in 2 of the 2 lessons that were measured.',
  ],
  [[JANUARY_5], 'Ana reached the target of 20 active minutes in the one lesson that was measured.'],
  [
    [{ ...JANUARY_5, isAbsent: true }],
    "None of Ana's lessons in this period had enough data for a result.",
  ],
])('the result is one sentence: %#', (sessions, expectedText) => {
  expect(describeStudentResult(buildAnaReport(...sessions), FORMATTERS)).toBe(expectedText);
});

test('a page never says MVPA, not even after a change of that setting', () => {
  expect(renderHtml(JANUARY_5, { ...JANUARY_7, settings: { mvpaFromZone: 4 } })).not.toMatch(
    /MVPA/i,
  );
});

test('a page discloses a change of settings', () => {
  const html = renderHtml(JANUARY_5, { ...JANUARY_7, settings: { thresholds: [45, 55, 70, 85] } });

  expect(html).toContain('the zone thresholds (7 Jan 2027)');
});

test('a page names the term, the school and the teacher', () => {
  const html = renderStudentHtml(
    [buildAnaReport(JANUARY_5)],
    { ...REPORT_PERIOD, name: 'Key stage 3' },
    { schoolName: 'Hillside', teacherName: 'Ms Berg' },
    FORMATTERS,
  );

  expect(html).toContain('PE, 7B · Key stage 3, 1 Jan 2024 – 8 Jan 2027 · Hillside · Ms Berg');
});

test("the teacher's text is escaped everywhere", () => {
  const text = '<b>x';
  const reports = buildStudentReports({
    name: text,
    studentNames: [text],
    zoneNames: mapZones(() => text),
    sessions: [JANUARY_5],
  });

  expect(
    renderStudentHtml(reports, { ...REPORT_PERIOD, name: text }, { schoolName: text }, FORMATTERS),
  ).not.toContain(text);
});

test('a name that was typed as "Last, First" gives the first name', () => {
  const [report] = buildStudentReports({ studentNames: ['Ruiz, Ana'], sessions: [JANUARY_5] });

  expect(describeStudentResult(report!, FORMATTERS)).toMatch(/^Ana reached/);
});
