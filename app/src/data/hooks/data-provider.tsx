import type { LocalDate } from '@dawnline/core/time/days';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type Context, type ReactNode } from 'react';
import type { Services } from '@/services';
import type { Session } from '../session/session';
import { todayOn, watchToday } from '../today';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const TodayContext = createContext<LocalDate | null>(null);

export function useProvided<T>(context: Context<T | null>): T {
  const value = use(context);
  if (value === null) throw new Error('This component needs a DataProvider above it');
  return value;
}

interface Props {
  services: Services;
  session: Session;
  queryClient: QueryClient;
  children: ReactNode;
}

export function DataProvider({ services, session, queryClient, children }: Props): ReactNode {
  const [today, setToday] = useState(() => todayOn(services));
  useEffect(() => watchToday(services, setToday), [services]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <TodayContext value={today}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </TodayContext>
      </SessionContext>
    </ServicesContext>
  );
}
