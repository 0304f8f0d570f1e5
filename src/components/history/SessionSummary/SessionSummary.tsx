import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type JSX } from 'react';
import { createSessionReport } from '../../../domain/results/sessionReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoster, useSchoolClass } from '../../../hooks/useRoster';
import { createBaseName } from '../../../reports/fileName';
import { describeMethod } from '../../../reports/methodNote';
import { formatSessionCsv } from '../../../reports/sessionCsv';
import { renderSessionHtml } from '../../../reports/sessionHtml';
import { describeSession, getSessionMethod, getSessionStats } from '../../../reports/sessionText';
import type { StoredRecording } from '../../../services/storage/SessionRepository';
import { ScreenFrame } from '../../app/ScreenFrame';
import { TitleBar } from '../../app/ScreenLayout/TitleBar';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import type { ButtonProps } from '../../ui/Button';
import { StatGrid } from '../../ui/StatCard/StatGrid';
import { useExportActions } from '../ExportActions/useExportActions';
import { DeleteSessionButton } from './DeleteSessionButton';
import { ResultList } from './ResultList';
import { TimelineCard } from './TimelineCard';

interface SessionSummaryProps {
  title: string;
  recording: StoredRecording;
  doneAction: ButtonProps;
}

export function SessionSummary({ title, recording, doneAction }: SessionSummaryProps): JSX.Element {
  const { session, isIncomplete } = recording;
  const formatters = useFormatters();
  const schoolClass = useSchoolClass(session.classId);
  const students = useRoster(session.classId);
  const report = useMemo(
    () => createSessionReport(recording, schoolClass, students),
    [recording, schoolClass, students],
  );
  const baseName = createBaseName(schoolClass.name, session.startedAt);
  const exportActions = useExportActions({
    buildCsv: decimalSeparator => ({ baseName, csv: formatSessionCsv(report, decimalSeparator) }),
    buildPdf: () => ({ baseName, html: renderSessionHtml(report, formatters) }),
  });

  return (
    <ScreenFrame>
      <TitleBar
        title={title}
        subtitle={describeSession(report, formatters.formatLongDate(session.startedAt), formatters)}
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
            <StatGrid stats={getSessionStats(report, formatters)} />
            <TimelineCard report={report} />
          </>
        }
        footer={
          <>
            <AppText variant="caption" color="textSecondary">
              {describeMethod(getSessionMethod(report))}
            </AppText>
            <DeleteSessionButton sessionRef={session} className={schoolClass.name} />
          </>
        }
      />
    </ScreenFrame>
  );
}
