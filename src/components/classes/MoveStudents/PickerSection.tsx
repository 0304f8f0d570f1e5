import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { TextButton } from '../../ui/TextButton';

interface PickerSectionProps {
  title: string;
  action: { label: string; onPress(): void };
  children: ReactNode;
}

export function PickerSection({ title, action, children }: PickerSectionProps): JSX.Element {
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{title}</AppText>
        <TextButton {...action} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
});
