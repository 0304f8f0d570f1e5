import { Children, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';

interface SettingsSectionProps {
  title: string;
  note?: string;
  /** Rows. The section draws a divider between them. */
  children: ReactNode;
}

export function SettingsSection({ title, note, children }: SettingsSectionProps): JSX.Element {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  header: { gap: 2, paddingBottom: SPACING.xs },
});
