import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { JSX } from 'react';
import {
  isCheckFinished,
  sortByUrgency,
  type StrapCheck,
} from '../../../domain/straps/strapCheck/strapCheck';
import { formatCount } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { CardList } from '../../ui/CardList';
import { InlineNotice } from '../../ui/InlineNotice';
import { StatGrid } from '../../ui/StatCard/StatGrid';
import { CheckProgress } from './CheckProgress';
import { listCheckStats } from './describeStrapCheck';
import { StrapResultRow } from './StrapResultRow';

interface CheckResultsProps {
  check: StrapCheck;
}

/** Rows keep their order during the check. Afterwards the straps with a fault come first. */
export function CheckResults({ check }: CheckResultsProps): JSX.Element {
  const { results, elapsedSeconds, rotationIntervalSeconds } = check;
  const isFinished = isCheckFinished(check);
  const header = isFinished ? (
    <StatGrid stats={listCheckStats(check)} />
  ) : (
    <CheckProgress elapsedSeconds={elapsedSeconds} />
  );

  if (results.length === 0) {
    return header;
  }
  return (
    <CardList
      items={isFinished ? sortByUrgency(results) : results}
      getKey={({ strap }) => strap.id}
      renderItem={result => <StrapResultRow result={result} isFinished={isFinished} />}
      header={header}
      cardHeader={
        <>
          <AppText variant="subheading" role="heading">
            {formatCount(results.length, 'strap')}
          </AppText>
          {rotationIntervalSeconds !== null && (
            <InlineNotice icon={RefreshCw} text="They take turns on this tablet." />
          )}
        </>
      }
      footer={
        isFinished && (
          <InlineNotice
            icon={ShieldCheck}
            text="Share details exports timings and errors, without names, labels or heart rates."
          />
        )
      }
    />
  );
}
