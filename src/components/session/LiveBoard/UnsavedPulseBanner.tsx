import { useIsFocused, useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { formatCount } from '../../../utils/format';
import { Banner } from '../../ui/Banner';

/** Leads back to the entries of a Pulse Check that a kill interrupted. */
export function UnsavedPulseBanner(): JSX.Element | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const entryCount = useLiveSession(session => Object.keys(session.pulseEntries ?? {}).length);

  if (entryCount === 0 || !isFocused) {
    return null;
  }
  return (
    <Banner
      icon={Timer}
      title="Pulse Check not saved yet"
      message={`What you entered for ${formatCount(entryCount, 'student')} is still there.`}
      action={{ label: 'Continue', onPress: () => navigation.navigate('PulseCheck') }}
    />
  );
}
