import { getDateInTimeZone, type LocalDate, MINUTE_MS } from "@twotide/domain";
import type { DeviceClock } from "@twotide/sync";
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { useAppStateListener } from "../hooks/useAppStateListener";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const NowContext = createContext<Date | null>(null);
const TodayContext = createContext<LocalDate | null>(null);

/** An event handler calls this, since midnight may have passed after the last render. */
export function getToday(clock: DeviceClock): LocalDate {
  return getDateInTimeZone(clock.getNow(), clock.getTimeZone());
}

/** Reads the clock at the start of each minute and on resume. */
export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useAppStateListener("active", () => setNow(clock.getNow()));

  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.getNow()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock, now]);

  return (
    <NowContext value={now}>
      <TodayContext value={getDateInTimeZone(now, clock.getTimeZone())}>{children}</TodayContext>
    </NowContext>
  );
}

export function useNow(): Date {
  return useRequiredContext(NowContext, "NowContext");
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, "TodayContext");
}
