import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import type { ProProduct } from '../../../services/billing/Billing';
import { SPACING, useTheme } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

interface OfferCardProps {
  /** Undefined while the price is loading, and after that has failed. */
  product?: ProProduct;
  isLoading: boolean;
}

const PRO_FEATURES = ['Unlimited classes', 'PDF lesson and term reports', "Parents' pages"];

export function OfferCard({ product, isLoading }: OfferCardProps): JSX.Element {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();
  return (
    <Card variant="panel" style={[styles.card, !isNarrow && styles.wideCard]}>
      <View style={[styles.price, !isNarrow && styles.column]}>
        <Price product={product} isLoading={isLoading} />
      </View>
      <View style={[styles.features, !isNarrow && styles.column]}>
        {PRO_FEATURES.map(feature => (
          <View key={feature} style={styles.feature}>
            <Check color={colors.accent} size={20} />
            <AppText color="onPanel" style={styles.featureText}>
              {feature}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Price({ product, isLoading }: OfferCardProps): JSX.Element {
  const { colors } = useTheme();
  if (isLoading) {
    return <ActivityIndicator aria-label="Loading the price" color={colors.accent} size="large" />;
  }
  if (product === undefined) {
    return (
      <AppText color="onPanelSecondary" align="center">
        Price unavailable
      </AppText>
    );
  }
  const { title, displayPrice, periodCount, periodUnit } = product;
  return (
    <View accessible>
      <AppText variant="bodyStrong" color="onPanel" align="center">
        {title}
      </AppText>
      <AppText
        variant="display"
        size={44}
        color="accent"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {displayPrice}
      </AppText>
      <AppText color="onPanelSecondary" align="center">
        {periodCount === 1 ? `per ${periodUnit}` : `every ${formatCount(periodCount, periodUnit)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.md },
  wideCard: { flexDirection: 'row' },
  column: { flex: 1 },
  // The height of the three lines of a price, so that the dialog keeps its size when they load.
  price: { justifyContent: 'center', minHeight: 100 },
  features: { gap: SPACING.sm },
  feature: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  featureText: { flexShrink: 1 },
});
