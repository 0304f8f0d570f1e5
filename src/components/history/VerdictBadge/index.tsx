import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import type { Verdict } from '../../../domain/results/sessionTotals';
import { VERDICT_LABELS } from '../../../reports/verdictLabels';
import { Badge } from '../../ui/Badge';

interface VerdictBadgeProps {
  verdict: Verdict;
}

const BADGE_PROPS = {
  reached: { tone: 'success', icon: Check },
  below: { tone: 'accent' },
  insufficientData: { tone: 'neutral' },
} as const;

export function VerdictBadge({ verdict }: VerdictBadgeProps): JSX.Element {
  return <Badge label={VERDICT_LABELS[verdict]} {...BADGE_PROPS[verdict]} />;
}
