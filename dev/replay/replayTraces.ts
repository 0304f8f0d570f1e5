import { createSessionReport } from '../../src/domain/results/sessionReport';
import { createStudent } from '../../src/domain/roster/roster';
import { createSchoolClass } from '../../src/domain/roster/schoolClass';
import type { Student } from '../../src/domain/roster/student';
import { createEndedRecording } from '../../src/domain/session/endSession';
import { createStrapSamples, type SamplesByStudent } from '../../src/domain/session/sample';
import { createSession } from '../../src/domain/session/session';
import type { Settings } from '../../src/domain/settings';
import { formatSessionCsv } from '../../src/reports/sessionCsv';
import { SECOND_MS } from '../../src/utils/time';
import type { Trace } from './parseTrace';

/** Returns the CSV export of a session with one student per trace. It ends 1 s after the last row. */
export function replayTraces(traces: Trace[], settings: Settings): string {
  const startedAt = new Date(0).toISOString();
  const schoolClass = createSchoolClass({ id: 'replay', name: 'Replay', createdAt: startedAt });
  const students: Student[] = [];
  const samples: SamplesByStudent = {};
  traces.forEach(({ name, readings }, index) => {
    const id = `student-${index}`;
    students.push(createStudent({ id, classId: schoolClass.id }, { displayName: name }, students));
    samples[id] = createStrapSamples(readings, settings.defaultMaxHr, settings.thresholds);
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
  const recording = createEndedRecording({ session, samples }, endMs);
  return formatSessionCsv(createSessionReport(recording.session, schoolClass, students));
}
