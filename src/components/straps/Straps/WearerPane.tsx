import { memo, type JSX } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getStrapTitle, type Strap } from '../../../domain/straps/strap';
import { useStudentStraps } from '../../../hooks/useStudentStraps';
import { SPACING, useTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { StrapActions } from './StrapActions';
import { WearerPicker } from './WearerPicker';

interface WearerPaneProps {
  strap: Strap | undefined;
  classId: string | undefined;
}

/** Memoized, because the screen renders for each strap that a scan finds. */
export const WearerPane = memo(function WearerPaneView({
  strap,
  classId,
}: WearerPaneProps): JSX.Element {
  const { colors } = useTheme();
  const entries = useStudentStraps(classId);

  return (
    <Card style={styles.card}>
      {entries.length > 0 && (
        <View style={styles.header}>
          <AppText variant="heading" role="heading" numberOfLines={1} ellipsizeMode="middle">
            {strap ? `Who wears ${getStrapTitle(strap)}?` : 'Tap a strap, then a student'}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {entries.filter(entry => entry.strap).length} of {entries.length} with a strap
          </AppText>
        </View>
      )}
      <ScrollView key={classId} contentContainerStyle={styles.students}>
        <WearerPicker strap={strap} classId={classId} />
      </ScrollView>
      {strap && (
        <View style={[styles.footer, { borderColor: colors.divider }]}>
          <StrapActions strap={strap} classId={classId} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flex: 3, padding: 0 },
  header: { padding: SPACING.md, paddingBottom: SPACING.sm },
  students: { flexGrow: 1, padding: SPACING.md, paddingTop: SPACING.xs },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
