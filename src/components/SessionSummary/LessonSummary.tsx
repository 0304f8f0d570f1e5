import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type JSX } from 'react';
import { createBaseName } from '../../domain/reports/fileName';
import { formatLessonCsv } from '../../domain/reports/lessonCsv';
import { renderLessonHtml } from '../../domain/reports/lessonHtml';
import { createLessonReport } from '../../domain/reports/lessonReport';
import { describeLesson, getLessonMethod, getLessonStats } from '../../domain/reports/lessonText';
import { describeMethod } from '../../domain/reports/methodNote';
import { useFormatters } from '../../hooks/useFormatters';
import { useRoster, useSchoolClass } from '../../hooks/useRoster';
import type { StoredRecording } from '../../services/storage/SessionRepository';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import type { ButtonProps } from '../Button';
import { useExportActions } from '../ExportActions/useExportActions';
import { ScreenFrame } from '../ScreenFrame';
import { TitleBar } from '../ScreenLayout/TitleBar';
import { StatGrid } from '../StatCard/StatGrid';
import { DeleteLessonButton } from './DeleteLessonButton';
import { ResultList } from './ResultList';
import { TimelineCard } from './TimelineCard';

interface LessonSummaryProps {
  title: string;
  recording: StoredRecording;
  doneAction: ButtonProps;
}

export function LessonSummary({ title, recording, doneAction }: LessonSummaryProps): JSX.Element {
  const { session, isIncomplete } = recording;
  const formatters = useFormatters();
  const schoolClass = useSchoolClass(session.classId);
  const students = useRoster(session.classId);
  const report = useMemo(
    () => createLessonReport(recording, schoolClass, students),
    [recording, schoolClass, students],
  );
  const baseName = createBaseName(schoolClass.name, session.startedAt);
  const exportActions = useExportActions({
    buildCsv: () => ({ baseName, csv: formatLessonCsv(report) }),
    buildPdf: () => ({ baseName, html: renderLessonHtml(report, formatters) }),
  });

  return (
    <ScreenFrame>
      <TitleBar
        title={title}
        subtitle={describeLesson(report, formatters.formatLongDate(session.startedAt), formatters)}
        actions={[...exportActions, doneAction]}
      />
      <ResultList
        report={report}
        header={
          <>
            {isIncomplete && (
              <Banner
                icon={TriangleAlert}
                title="Couldn't read part of this lesson"
                message="The charts and segment figures have gaps. The minutes and totals are not affected."
              />
            )}
            <StatGrid stats={getLessonStats(report, formatters)} />
            <TimelineCard report={report} />
          </>
        }
        footer={
          <>
            <AppText variant="caption" color="textSecondary">
              {describeMethod(getLessonMethod(report))}
            </AppText>
            <DeleteLessonButton sessionRef={session} className={schoolClass.name} />
          </>
        }
      />
    </ScreenFrame>
  );
}
