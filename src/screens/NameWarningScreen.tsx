import Eye from 'lucide-react-native/icons/eye';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { IdleScene } from '../components/session/Projector/IdleScene';
import { RevealNamesRow } from '../components/session/WallBoard/RevealNamesRow';
import { WallSurface } from '../components/session/WallBoard/WallSurface';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ScreenBackground } from '../components/ui/ScreenBackground';
import { useSessionNavigation } from '../hooks/useSessionNavigation';
import { useSessionStore } from '../hooks/useStores';
import { selectInterruptedRef } from '../store/session/SessionLifecycle';
import { SPACING } from '../theme';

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
            {status === 'running' && (
              <Button label="Back to wall board" onPress={() => openBoard('wall')} />
            )}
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
