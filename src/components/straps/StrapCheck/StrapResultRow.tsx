import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSignalStrength } from '../../../domain/straps/signal';
import { getStrapTitle } from '../../../domain/straps/strap';
import {
  hasWeakSignal,
  type StrapResult,
  type StrapVerdict,
} from '../../../domain/straps/strapCheck/strapCheck';
import { SPACING, type ColorName } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { SignalBars } from '../Straps/SignalBars';
import { describeRemedies, describeVerdict } from './describeStrapCheck';

interface StrapResultRowProps {
  result: StrapResult;
  isFinished: boolean;
}

const VERDICT_COLORS: Record<StrapVerdict, ColorName> = {
  working: 'success',
  noPulse: 'danger',
  notConnecting: 'danger',
  notChecked: 'textSecondary',
  notFound: 'textSecondary',
};

export function StrapResultRow({ result, isFinished }: StrapResultRowProps): JSX.Element {
  const { strap, verdict, rssi, isBatteryLow } = result;
  const remedies = isFinished ? describeRemedies(result) : '';

  return (
    <View accessible tabIndex={0} style={styles.row}>
      <SignalBars signal={rssi === undefined ? undefined : getSignalStrength(rssi)} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.title}>
            {getStrapTitle(strap)}
          </AppText>
          {isFinished && isBatteryLow && (
            <Badge label="Low battery" icon={BatteryLow} tone="danger" />
          )}
          {isFinished && hasWeakSignal(result) && <Badge label="Weak signal" tone="accent" />}
        </View>
        {remedies !== '' && (
          <AppText variant="caption" color="textSecondary">
            {remedies}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong" color={isFinished ? VERDICT_COLORS[verdict] : 'textSecondary'}>
        {describeVerdict(result, isFinished)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.compact,
    paddingVertical: SPACING.compact,
  },
  details: { flex: 1, gap: SPACING.xs },
  heading: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
