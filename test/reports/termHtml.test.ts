import { getBreakdown } from '../../src/reports/termBreakdown';
import { renderTermHtml } from '../../src/reports/termHtml';
import { FORMATTERS } from '../support/sessionReport';
import {
  buildTermReport,
  createDailySessions,
  createTestPlan,
  type TermClassSeed,
} from '../support/termReport';

const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_7 = { start: '2027-01-07T10:05' };

describe('the PDF', () => {
  function renderHtml(...seeds: TermClassSeed[]) {
    return renderTermHtml(buildTermReport(...seeds), {}, FORMATTERS);
  }

  test('has no student names', () => {
    expect(renderHtml({ sessions: [JANUARY_5] })).not.toMatch(/Ana|Ruiz|Leo|Park/);
  });

  test('escapes class names', () => {
    const html = renderHtml({ name: '<b>x</b>', sessions: [JANUARY_5] }, { sessions: [JANUARY_7] });

    expect(html).toContain('<td>&lt;b&gt;x&lt;/b&gt;</td>');
  });

  test('fills only the measured part of a zone bar', () => {
    const html = renderHtml({ sessions: [{ ...JANUARY_5, measuredMinutes: 5, mvpaMinutes: 5 }] });

    expect(html).toContain('<i class="zone-3" style="width: 12.50%">');
  });

  test('has a table by plan', () => {
    const html = renderHtml({ sessions: [{ ...JANUARY_5, plan: createTestPlan('Circuits') }] });

    expect(html).toMatch(/By plan.*<td>Circuits</s);
  });

  test('states every source of the period', () => {
    const html = renderHtml({ sessions: [JANUARY_5, { ...JANUARY_7, source: 'observed' }] });

    expect(html).toMatch(/Sources: heart-rate straps .*, teacher observation/);
  });

  test('says when the thresholds of a lesson are unknown', () => {
    const report = buildTermReport({ sessions: [JANUARY_5] });
    const sessions = report.sessions.map(session => ({ ...session, zoneSettings: undefined }));

    expect(renderTermHtml({ ...report, sessions }, {}, FORMATTERS)).toContain(
      'sources of 1 lesson couldn&#39;t be read',
    );
  });

  test('states which lessons used which thresholds when they changed', () => {
    const html = renderHtml({
      sessions: [
        { start: '2026-12-15T10:05' },
        JANUARY_5,
        { ...JANUARY_7, settings: { thresholds: [45, 55, 70, 85] } },
      ],
    });

    expect(html).toContain('2 lessons (15 Dec 2026 – 5 Jan 2027): Zones 2 to 5 start at 50%, 60%');
    expect(html).toContain('1 lesson (7 Jan 2027): Zones 2 to 5 start at 45%, 55%');
  });
});

describe("the PDF's table of at most 2 rows", () => {
  function getRows(...seeds: TermClassSeed[]) {
    const { rows } = getBreakdown(buildTermReport(...seeds), 2, FORMATTERS);
    return rows.map(({ label, sessions }) => `${label}: ${sessions.length}`);
  }

  test('lists the lessons of one class while they fit', () => {
    expect(getRows({ sessions: [JANUARY_5, JANUARY_7] })).toEqual([
      '5 Jan 2027, 10:05: 1',
      '7 Jan 2027, 10:05: 1',
    ]);
  });

  test('groups more lessons by month', () => {
    expect(getRows({ sessions: createDailySessions(10) })).toEqual([
      'December 2026: 3',
      'January 2027: 7',
    ]);
  });

  test('merges the classes that do not fit', () => {
    const seeds = ['7B', '8C', '9D'].map(name => ({ name, sessions: [JANUARY_5] }));

    expect(getRows(...seeds)).toEqual(['7B: 1', '2 other classes: 2']);
  });
});
