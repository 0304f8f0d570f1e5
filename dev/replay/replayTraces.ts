import Papa from 'papaparse';
import { createSessionReport } from '../../src/domain/results/sessionReport';
import { createStudent } from '../../src/domain/roster/roster';
import { createSchoolClass } from '../../src/domain/roster/schoolClass';
import type { Student } from '../../src/domain/roster/student';
import { createEndedRecording } from '../../src/domain/session/endSession';
import { createStrapSamples, type SamplesByStudent } from '../../src/domain/session/sample';
import { createSession } from '../../src/domain/session/session';
import { formatSessionCsv } from '../../src/reports/sessionCsv';
import { SECOND_MS } from '../../src/utils/time';
import { applyRotation } from './applyRotation';
import { listRaisedAlerts, type RaisedAlert } from './listRaisedAlerts';
import type { ReplayOptions } from './parseOptions';
import type { Trace } from './parseTrace';

function formatAlertLine({ studentId, type, seconds }: RaisedAlert, students: Student[]): string {
  const name = students.find(({ id }) => id === studentId)?.displayName;
  return `${Papa.unparse([[name, type, seconds]], { escapeFormulae: true })}\n`;
}

/**
 * Returns the CSV export, or the alerts, of a session with one student per trace. It ends 1 s after
 * the last row.
 */
export function replayTraces(
  traces: Trace[],
  { settings, rotationIntervalSeconds, printsAlerts }: ReplayOptions,
): string {
  const startedAt = new Date(0).toISOString();
  const schoolClass = createSchoolClass({ id: 'replay', name: 'Replay', createdAt: startedAt });
  const students: Student[] = [];
  const samples: SamplesByStudent = {};
  traces.forEach(({ name, readings }, index) => {
    const id = `student-${index}`;
    students.push(createStudent({ id, classId: schoolClass.id }, { displayName: name }, students));
    const receivedReadings =
      rotationIntervalSeconds === undefined
        ? readings
        : applyRotation(readings, rotationIntervalSeconds);
    samples[id] = createStrapSamples(receivedReadings, settings.defaultMaxHr, settings.thresholds);
  });

  const session = createSession({
    id: 'replay',
    startedAt,
    board: 'teacher',
    schoolClass,
    students,
    settings,
  });
  const endMs = Math.max(...traces.map(({ readings }) => readings.at(-1)?.t ?? 0)) + SECOND_MS;
  if (printsAlerts) {
    const alerts = listRaisedAlerts({ session, samples }, endMs, settings.alertsEnabled);
    return alerts.map(alert => formatAlertLine(alert, students)).join('');
  }
  const recording = createEndedRecording({ session, samples }, endMs);
  return formatSessionCsv(createSessionReport(recording.session, schoolClass, students));
}
