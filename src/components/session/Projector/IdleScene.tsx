import type { JSX } from 'react';
import type { Session } from '../../../domain/session/session';
import { useWallResult } from '../../../hooks/queries/useWallResult';
import { useDisplayStore } from '../../../hooks/useStores';
import { LogoScene } from './LogoScene';
import { ResultScene } from './ResultScene';

/** Between sessions: the result of the one that has just ended, and then the logo. */
export function IdleScene(): JSX.Element {
  const resultSession = useDisplayStore(state => state.resultSession);
  return resultSession ? <EndedSessionScene session={resultSession} /> : <LogoScene />;
}

function EndedSessionScene({ session }: { session: Session }): JSX.Element {
  const result = useWallResult(session);
  return result ? <ResultScene {...result} /> : <LogoScene />;
}
