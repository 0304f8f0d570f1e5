import { useState, type JSX } from 'react';
import { createPeriod, formatPeriod, type Period } from '../../domain/reports/period';
import { useFormatters } from '../../hooks/useFormatters';
import { ConfirmDialog } from '../ConfirmDialog';
import { MonthCalendar } from './MonthCalendar';

interface PeriodDialogProps {
  initialPeriod: Period;
  onSubmit(period: Period): void;
}

/** The first tap selects a period up to today, and a second tap moves its other end. */
export function PeriodDialog({ initialPeriod, onSubmit }: PeriodDialogProps): JSX.Element {
  const formatters = useFormatters();
  const [period, setPeriod] = useState(initialPeriod);
  const [isSelectingLastDay, setIsSelectingLastDay] = useState(false);

  function handleSelectDay(day: number): void {
    setPeriod(createPeriod(day, isSelectingLastDay ? period.firstDay : Date.now()));
    setIsSelectingLastDay(!isSelectingLastDay);
  }

  return (
    <ConfirmDialog
      title={formatPeriod(period, formatters)}
      message={isSelectingLastDay ? 'Tap the last day, or keep today' : 'Tap the first day'}
      confirmLabel="Show report"
      onConfirm={() => onSubmit(period)}
    >
      <MonthCalendar period={period} onSelectDay={handleSelectDay} />
    </ConfirmDialog>
  );
}
