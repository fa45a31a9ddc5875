import { isSameDay } from 'date-fns/isSameDay';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRequired } from './required';
import { useServices } from './services';

const CHECK_MS = 60_000;

const TodayContext = createContext<Date | null>(null);

/** Keeps "Rested 4 days" true in an app that stays open, or asleep, past midnight. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { now } = useServices();
  const [today, setToday] = useState(now);

  useEffect(() => {
    function check(): void {
      if (!isSameDay(today, now())) setToday(now());
    }
    const timer = setInterval(check, CHECK_MS);
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [now, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): Date {
  return useRequired(TodayContext);
}
