import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { JSX } from 'react';
import { countUnratedStudents } from '../../../domain/session/observation';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import type { RenewalResult } from '../../../store/session/sessionCommands';
import { formatCount } from '../../../utils/format';
import { Dialog } from '../../ui/Dialog';
import { useEndPrompt } from '../EndSessionDialog/useEndPrompt';
import { RateAllBar, type ClassRating } from '../RateAllBar';
import { IdleTimeoutView } from './IdleTimeoutView';
import { InitialsOptionRow } from './InitialsOptionRow';
import { OptionRow } from './OptionRow';
import { RevealNamesRow } from './RevealNamesRow';
import { SegmentControlsCard } from './SegmentControlsCard';
import { useHasWaitingNotice } from './useHasWaitingNotice';

interface TeacherControlsDialogProps {
  /** The rating that can still be undone. */
  lastRating: ClassRating | undefined;
  onRatingChange(rating: ClassRating | undefined): void;
}

export const IDLE_TIMEOUT_MS = 20_000;

/** The projector mirrors this panel, so it shows no name, bpm or alert either. */
export function TeacherControlsDialog({
  lastRating,
  onRatingChange,
}: TeacherControlsDialogProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const { closeDialog } = useDialog();
  const { openBoard } = useSessionNavigation();
  const handleEnd = useEndPrompt();
  const hasWaitingNotice = useHasWaitingNotice();
  const unratedCount = useLiveSession(countUnratedStudents);

  function handleRate(rating: ClassRating): void {
    closeDialog();
    onRatingChange(rating);
  }

  function handleUndo(): void {
    closeDialog();
    lastRating?.undoRating();
    onRatingChange(undefined);
  }

  /** The panel stays open while its message counts students who could not be renewed. */
  function handleRenew(result: RenewalResult): void {
    if (result.unratedCount === 0) {
      closeDialog();
    }
  }

  function handleShowTeacherBoard(): void {
    closeDialog();
    openBoard('teacher');
  }

  return (
    <IdleTimeoutView timeoutMs={IDLE_TIMEOUT_MS} onTimeout={closeDialog}>
      <Dialog
        title="Teacher controls"
        message={describeUnratedStudents(unratedCount)}
        isWide
        actions={[
          { label: 'End lesson', variant: 'secondary', onPress: handleEnd },
          { label: 'Back to wall board', onPress: closeDialog },
        ]}
      >
        <RateAllBar isStacked={isNarrow} onRate={handleRate} onRenew={handleRenew} />
        {lastRating && (
          <OptionRow
            label="Undo rating"
            icon={Undo2}
            description={`${lastRating.description}.`}
            onPress={handleUndo}
          />
        )}
        <SegmentControlsCard />
        <InitialsOptionRow />
        <RevealNamesRow
          label="Show teacher board"
          icon={LayoutGrid}
          hasDot={hasWaitingNotice}
          onReveal={handleShowTeacherBoard}
        />
      </Dialog>
    </IdleTimeoutView>
  );
}

/** Always one line, so that a strap that drops out moves no button. */
function describeUnratedStudents(unratedCount: number): string {
  return unratedCount === 0
    ? 'Everyone has a zone.'
    : `Rate the ${formatCount(unratedCount, 'student')} with no zone.`;
}
