import { useEffect, useState } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { MINUTE_MS } from '../../../utils/time';
import type { ClassRating } from '../RateAllBar';
import { TeacherControlsDialog } from './TeacherControlsDialog';

const UNDO_TIMEOUT_MS = MINUTE_MS;

/**
 * Returns the function that opens `TeacherControlsDialog`. The wall board shows no toast, so the
 * panel offers the Undo of its last rating when it reopens within `UNDO_TIMEOUT_MS`.
 */
export function useTeacherControls(): () => void {
  const { openDialog } = useDialog();
  const [lastRating, setLastRating] = useState<ClassRating>();

  useEffect(() => {
    if (lastRating) {
      const timer = setTimeout(() => setLastRating(undefined), UNDO_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [lastRating]);

  return () =>
    openDialog(<TeacherControlsDialog lastRating={lastRating} onRatingChange={setLastRating} />);
}
