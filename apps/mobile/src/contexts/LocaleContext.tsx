import type { Language } from "@twotide/domain";
import {
  createFormatter,
  createI18n,
  type Formatter,
  selectDefaultLanguage,
  selectFormatLocale,
} from "@twotide/i18n";
import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { useAppStateListener } from "../hooks/useAppStateListener";
import type { AppServices } from "../services/appServices";
import { useServices } from "./ServicesContext";
import { useDeviceSetting } from "./SessionContext";
import { useRequiredContext } from "./useRequiredContext";

type Locale = Formatter & {
  language: Language;
  /** 0 for Sunday, 1 for Monday. */
  firstWeekday: number;
};

type RegionSettings = { languageTags: string[]; firstWeekday: number; timeZone: string };

const LocaleContext = createContext<Locale | null>(null);

function readRegionSettings({ device, clock }: AppServices): RegionSettings {
  return {
    languageTags: device.getLanguageTags(),
    firstWeekday: device.getFirstWeekday(),
    timeZone: clock.getTimeZone(),
  };
}

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [regionSettings, setRegionSettings] = useState(() => readRegionSettings(services));
  useAppStateListener("active", () => setRegionSettings(readRegionSettings(services)));

  const { languageTags, firstWeekday, timeZone } = regionSettings;
  const language = useDeviceSetting("language") ?? selectDefaultLanguage(languageTags);
  const formatLocale = selectFormatLocale(language, languageTags);

  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({ ...createFormatter(formatLocale, timeZone), language, firstWeekday }),
    [formatLocale, timeZone, language, firstWeekday],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, "LocaleContext");
}
