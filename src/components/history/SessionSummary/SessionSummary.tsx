import type { JSX } from 'react';
import type { Session } from '../../../domain/session/session';
import { useSessionReport } from '../../../hooks/queries/useSessionReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { describeMethod } from '../../../reports/methodNote';
import { describeSession, getSessionMethod, getSessionStats } from '../../../reports/sessionText';
import { ScreenFrame } from '../../app/ScreenFrame';
import { TitleBar } from '../../app/ScreenLayout/TitleBar';
import { AppText } from '../../ui/AppText';
import type { ButtonProps } from '../../ui/Button';
import { StatGrid } from '../../ui/StatCard/StatGrid';
import { CorrectionSection } from '../Corrections/CorrectionSection';
import { DeleteSessionButton } from './DeleteSessionButton';
import { ResultList } from './ResultList';
import { TimelineCard } from './TimelineCard';
import { useSessionExportActions } from './useSessionExportActions';

interface SessionSummaryProps {
  title: string;
  session: Session;
  doneAction: ButtonProps;
}

export function SessionSummary({ title, session, doneAction }: SessionSummaryProps): JSX.Element {
  const formatters = useFormatters();
  const report = useSessionReport(session);
  const exportActions = useSessionExportActions(report);
  const isThisYear =
    new Date(useToday()).getFullYear() === new Date(session.startedAt).getFullYear();
  const formatDay = isThisYear ? formatters.formatLongDate : formatters.formatDate;

  return (
    <ScreenFrame>
      <TitleBar
        title={title}
        subtitle={describeSession(report, formatDay(session.startedAt), formatters)}
        actions={[...exportActions, doneAction]}
      />
      <ResultList
        report={report}
        header={
          <>
            <StatGrid stats={getSessionStats(report, formatters)} />
            <TimelineCard report={report} />
            <CorrectionSection report={report} />
          </>
        }
        footer={
          <>
            <AppText variant="caption" color="textSecondary">
              {describeMethod(getSessionMethod(report))}
            </AppText>
            <DeleteSessionButton sessionRef={session} className={report.className} />
          </>
        }
      />
    </ScreenFrame>
  );
}
