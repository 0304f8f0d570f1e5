import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDayStart } from '../utils/calendar';

/** The start of the current day. It is updated when the app's state changes, as after a night. */
export function useToday(): number {
  const [today, setToday] = useState(() => getDayStart(Date.now()));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setToday(getDayStart(Date.now())),
    );
    return () => subscription.remove();
  }, []);
  return today;
}
