import Eye from 'lucide-react-native/icons/eye';

interface NameWarningScreenProps {
  revealLabel: string;
}

/** Follows the mirrored wall board, in place of a screen with names. Students see it. */
export function NameWarningScreen({ revealLabel }: NameWarningScreenProps): JSX.Element {
  const { openBoard } = useSessionNavigation();
  const status = useSessionStore(state => state.lifecycle.status);
  const isInterrupted = useSessionStore(selectInterruptedRef) !== undefined;

  return (
    <ScreenBackground>
      <View role="main" style={styles.screen}>
        <WallSurface>
          <IdleScene />
        </WallSurface>
        {!isInterrupted && (
          <Card style={styles.card}>
            <RevealNamesRow label={revealLabel} icon={Eye} />
            {status === 'running' && <Button label="Back to wall board" onPress={() => openBoard('wall')} />}
          </Card>
        )}
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingBottom: SPACING.md },
  card: { alignSelf: 'center', gap: SPACING.sm, maxWidth: 620, width: '94%' },
});
