import { useState, type JSX } from 'react';
import { Confetti } from './Confetti';

interface GoalCelebrationProps {
  isReached: boolean;
}

/** Shows confetti when the class reaches the goal, but not on a board that opens afterwards. */
export function GoalCelebration({ isReached }: GoalCelebrationProps): JSX.Element | null {
  const [hasBeenBelowGoal, setHasBeenBelowGoal] = useState(!isReached);
  if (!isReached && !hasBeenBelowGoal) {
    setHasBeenBelowGoal(true);
  }
  return isReached && hasBeenBelowGoal ? <Confetti /> : null;
}
