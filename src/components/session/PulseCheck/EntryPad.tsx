import type { Dispatch, JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getPulseResult,
  isRejectedRow,
  MAX_BEAT_COUNT,
  PULSE_CHECK_SECONDS,
  type PulseRow,
} from '../../../domain/session/pulseCheck';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { ZoneButtons } from '../ZoneButtons';
import { EntryBox } from './EntryBox';
import { formatPulseResult } from './formatPulseResult';
import { Keypad } from './Keypad';
import type { PulseFormAction } from './pulseForm';
import { usePulseLayout } from './usePulseLayout';

interface EntryPadProps {
  row: PulseRow;
  dispatch: Dispatch<PulseFormAction>;
}

/** The selected student, with the keypad for a count and the buttons for a signalled zone. */
export function EntryPad({ row, dispatch }: EntryPadProps): JSX.Element {
  const { isCompact, spacing } = usePulseLayout();
  const { zoneNames } = useLiveClass();
  const thresholds = useLiveSession(session => session.thresholds);
  const result = getPulseResult(row, thresholds);

  return (
    <Card style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { padding: spacing }]}
      >
        <View accessible aria-live="polite" style={[styles.student, { gap: spacing }]}>
          <EntryBox row={row} result={result} size={isCompact ? 44 : 64} />
          <View style={styles.text}>
            <AppText variant={isCompact ? 'bodyStrong' : 'heading'} numberOfLines={1}>
              {row.displayName}
            </AppText>
            {isRejectedRow(row) ? (
              <FieldError>
                {`Check count (max ${MAX_BEAT_COUNT} in ${PULSE_CHECK_SECONDS} s)`}
              </FieldError>
            ) : (
              <AppText variant="caption" color="textSecondary">
                {result ? formatPulseResult(result, zoneNames) : 'Type the count or tap a zone'}
              </AppText>
            )}
          </View>
        </View>
        <Keypad dispatch={dispatch} />
        {!isCompact && (
          <AppText variant="captionStrong" color="textSecondary">
            Or the zone shown with fingers
          </AppText>
        )}
        <ZoneButtons
          zoneNames={zoneNames}
          actionLabel="Signalled"
          showsNumbers
          onSelect={zone => dispatch({ type: 'signalZone', zone })}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: 0 },
  content: { flexGrow: 1, gap: SPACING.sm },
  student: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
});
