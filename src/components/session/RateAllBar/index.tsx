import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getObservableStudentIds, hasExpiringHold } from '../../../domain/session/observation';
import type { Zone } from '../../../domain/zones';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useSessionStore } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ZoneButtons } from '../ZoneButtons';

interface RateAllBarProps {
  /** Puts the label above the zone buttons, where one row would make them too narrow to tap. */
  isStacked?: boolean;
  /** Called after a rating or a renewal is recorded. */
  onRate?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Rates every student without a recent strap reading in one tap. It shows no names. */
export function RateAllBar({ isStacked = false, onRate, style }: RateAllBarProps): JSX.Element {
  const { isNarrow } = useBreakpoints();
  const { zoneNames } = useLiveClass();
  const observableCount = useLiveSession(session => getObservableStudentIds(session).length);
  const offersRenewal = useLiveSession(hasExpiringHold);
  const rateStudents = useSessionStore(state => state.rateStudents);
  const renewHolds = useSessionStore(state => state.renewHolds);
  const labelStyle = isNarrow ? styles.narrowLabel : styles.label;

  function handleRate(zone: Zone): void {
    rateStudents(zone);
    onRate?.();
  }

  function handleRenew(): void {
    renewHolds();
    onRate?.();
  }

  return (
    <View style={[isStacked ? styles.stack : styles.bar, style]}>
      {/* The label and the button share one fixed width, so the zone buttons never move. */}
      <View style={!isStacked && labelStyle}>
        {offersRenewal ? (
          <Button label="Still the same" isCompact onPress={handleRenew} />
        ) : (
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.1}>
            {getLabel(observableCount)}
          </AppText>
        )}
      </View>
      <ZoneButtons
        zoneNames={zoneNames}
        actionLabel="Rate all"
        isDisabled={observableCount === 0}
        onSelect={handleRate}
        style={!isStacked && styles.zoneButtons}
      />
    </View>
  );
}

function getLabel(observableCount: number): string {
  if (observableCount === 0) {
    return 'No one to rate';
  }
  return observableCount === 1 ? 'Rate 1 observed' : `Rate all ${observableCount} observed`;
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  label: { width: 88 },
  narrowLabel: { width: 76 },
  zoneButtons: { flex: 1 },
});
