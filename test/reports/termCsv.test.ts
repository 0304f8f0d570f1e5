import type { Student } from '../../src/domain/roster/student';
import { formatCsv, type CsvCell } from '../../src/reports/csv';
import { listGradeCsvRows } from '../../src/reports/gradesCsv';
import { listPlanCsvRows, listSessionCsvRows, listStudentCsvRows } from '../../src/reports/termCsv';
import {
  buildAnaReport,
  buildStudentReports,
  buildTermReport,
  createTestPlan,
  type EndedSessionSeed,
} from '../support/termReport';

const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_7 = { start: '2027-01-07T10:05' };
const NO_DATA = { measuredMinutes: 0, mvpaMinutes: 0 };
const FIGURE_HEADERS =
  'Rest (min),Easy (min),Steady (min),Push (min),Max (min),MVPA (min),Average MVPA (min),MVPA share,Measured';

function getLines(rows: CsvCell[][], decimalSeparator?: string) {
  return formatCsv(rows, decimalSeparator).trim().split('\r\n');
}

describe('by student', () => {
  function listRows(...sessions: EndedSessionSeed[]) {
    const seed = { studentNames: ['Ana Ruiz'], sessions };
    return listStudentCsvRows(buildTermReport(seed), buildStudentReports(seed));
  }

  test('has one row per student', () => {
    expect(getLines(listRows(JANUARY_5))).toEqual([
      `Class,Student,Lessons attended,Lessons absent,${FIGURE_HEADERS},Sources,Lessons measured`,
      '7B,Ana Ruiz,1,0,10.0,0.0,30.0,0.0,0.0,30.0,30.0,75%,100%,strap,1',
    ]);
  });

  test('a lesson with a flat strap does not halve the average', () => {
    const rows = listRows({ ...JANUARY_5, mvpaMinutes: 24 }, { ...JANUARY_7, ...NO_DATA });

    expect(getLines(rows)[1]).toBe(
      '7B,Ana Ruiz,2,0,16.0,0.0,24.0,0.0,0.0,24.0,24.0,60%,50%,strap,1',
    );
  });

  test.each([
    [{ isAbsent: true }, '7B,Ana Ruiz,0,1,,,,,,,,,,absent,0'],
    [{ ...NO_DATA, sitsOutFromMinute: 0 }, '7B,Ana Ruiz,1,0,,,,,,,,,,sitting out,0'],
    [NO_DATA, '7B,Ana Ruiz,1,0,,,,,,,,,0%,no data,0'],
  ])('%j has blank minutes and a reason', (result, expectedLine) => {
    expect(getLines(listRows({ ...JANUARY_5, ...result }))[1]).toBe(expectedLine);
  });

  test('follows a region with a decimal comma', () => {
    expect(getLines(listRows(JANUARY_5), ',')[1]).toBe(
      '7B;Ana Ruiz;1;0;10,0;0,0;30,0;0,0;0,0;30,0;30,0;75%;100%;strap;1',
    );
  });
});

test('by lesson has one row per lesson', () => {
  const resultsByName = { 'Leo Park': { source: 'observed', mvpaMinutes: 10 } } as const;
  const report = buildTermReport({
    sessions: [{ ...JANUARY_5, plan: createTestPlan('Circuits'), resultsByName }],
  });

  expect(getLines(listSessionCsvRows(report))).toEqual([
    `Class,Lesson,Students present,Length (min),${FIGURE_HEADERS},Result,Students measured,MVPA share with straps,MVPA share rated,Plan`,
    '7B,2027-01-05 10:05,2,40.0,40.0,0.0,40.0,0.0,0.0,40.0,20.0,50%,100%,Reached 50%,2,75%,25%,Circuits',
  ]);
});

test('by plan has one row per plan', () => {
  const report = buildTermReport({
    sessions: [
      { ...JANUARY_5, mvpaMinutes: 10 },
      { ...JANUARY_7, plan: createTestPlan('Circuits') },
    ],
  });

  expect(getLines(listPlanCsvRows(report)).slice(1)).toEqual([
    'Circuits,1,1,0,0,20.0,0.0,60.0,0.0,0.0,60.0,30.0,75%,100%,,',
    'No saved plan,1,0,1,0,60.0,0.0,20.0,0.0,0.0,20.0,10.0,25%,100%,,',
  ]);
});

describe('the grades', () => {
  function getGradeLines(fields: Partial<Student>, ...sessions: EndedSessionSeed[]) {
    const report = buildAnaReport(...sessions);
    return getLines(listGradeCsvRows([{ ...report, student: { ...report.student!, ...fields } }]));
  }

  test('have one row per student', () => {
    expect(
      getGradeLines({ externalId: 'S12' }, JANUARY_5, {
        ...JANUARY_7,
        source: 'observed',
        mvpaMinutes: 5,
      }),
    ).toEqual([
      'Student ID,Last name,First name,Lessons counted,Lessons met,Percentage,Strap lessons',
      'S12,Ruiz,Ana,2,1,50,1',
    ]);
  });

  test('keep the leading zeros of an ID', () => {
    expect(getGradeLines({ externalId: '00417' }, JANUARY_5)[1]).toBe(
      '"=""00417""",Ruiz,Ana,1,1,100,1',
    );
  });

  test('keep imported first and last names', () => {
    expect(getGradeLines({ firstName: 'Ana', lastName: 'Ruiz Díaz' }, JANUARY_5)[1]).toBe(
      ',Ruiz Díaz,Ana,1,1,100,1',
    );
  });

  test('tell namesakes without an ID apart', () => {
    expect(getGradeLines({ displayName: 'Ana Ruiz 2' }, JANUARY_5)[1]).toBe(
      ',Ruiz 2,Ana,1,1,100,1',
    );
  });

  test('have no percentage for a student who was never measured', () => {
    expect(getGradeLines({}, { ...JANUARY_5, ...NO_DATA })[1]).toBe(',Ruiz,Ana,0,0,,0');
  });

  test('leave out a deleted student', () => {
    const reports = buildStudentReports({ removedNames: ['Ana Ruiz'], sessions: [JANUARY_5] });

    expect(getLines(listGradeCsvRows(reports)).slice(1)).toEqual([',Park,Leo,1,1,100,1']);
  });
});
