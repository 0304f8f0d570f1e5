import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { DisclosureButton } from '../../ui/DisclosureButton';
import { ColumnButtons } from './ColumnButtons';
import type { ColumnLayout } from './columnLayout';
import { DefaultAgeField } from './DefaultAgeField';
import { ImportNotices } from './ImportNotices';
import type { RosterImport } from './useRosterImport';

interface PreviewHeaderProps {
  rosterImport: RosterImport;
  layout: ColumnLayout;
  showsAllColumns: boolean;
  onChangeShowsAll(showsAllColumns: boolean): void;
}

export function PreviewHeader({
  rosterImport,
  layout,
  showsAllColumns,
  onChangeShowsAll,
}: PreviewHeaderProps): JSX.Element {
  const { table, plan, counts, defaultAgeText } = rosterImport;
  const { isShort } = useBreakpoints();
  const isPending = counts.pendingCount > 0;
  const lacksAge = plan.rows.some(row => row.status !== 'excluded' && row.fields.age === '');

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="subheading" role="heading">
            {isPending ? 'Choose the columns' : 'Check the columns'}
          </AppText>
          {(isPending || !isShort) && (
            <AppText variant="caption" color="textSecondary">
              {isPending
                ? 'Tap a heading to say what is in its column. Start with the names.'
                : 'Tap a heading to change it, or a row to correct it.'}
            </AppText>
          )}
        </View>
        {((lacksAge && !isPending) || defaultAgeText !== '') && (
          <DefaultAgeField
            text={defaultAgeText}
            error={rosterImport.defaultAgeError}
            onChangeText={rosterImport.setDefaultAgeText}
          />
        )}
      </View>
      <ImportNotices table={table} plan={plan} />
      {(showsAllColumns || layout.columns.length < plan.roles.length) && (
        <DisclosureButton
          label={`All ${plan.roles.length} columns`}
          isExpanded={showsAllColumns}
          onChange={onChangeShowsAll}
        />
      )}
      <ColumnButtons table={table} layout={layout} onChange={rosterImport.setRole} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1, gap: SPACING.sm },
});
