/** Between sessions: the result of the one that has just ended, and then the logo. */
export function IdleScene(): JSX.Element {
  const resultSession = useDisplayStore(state => state.resultSession);
  return resultSession ? <EndedSessionScene session={resultSession} /> : <LogoScene />;
}

function EndedSessionScene({ session }: { session: Session }): JSX.Element {
  const result = useWallResult(session);
  return result ? <ResultScene {...result} /> : <LogoScene />;
}
