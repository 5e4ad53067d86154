import archive from "./archive.json" with { type: "json" };
import auth from "./auth.json" with { type: "json" };
import calendar from "./calendar.json" with { type: "json" };
import coaching from "./coaching.json" with { type: "json" };
import common from "./common.json" with { type: "json" };
import cycle from "./cycle.json" with { type: "json" };
import dayLog from "./dayLog.json" with { type: "json" };
import email from "./email.json" with { type: "json" };
import guide from "./guide.json" with { type: "json" };
import home from "./home.json" with { type: "json" };
import importExport from "./importExport.json" with { type: "json" };
import legal from "./legal.json" with { type: "json" };
import messages from "./messages.json" with { type: "json" };
import notes from "./notes.json" with { type: "json" };
import onboarding from "./onboarding.json" with { type: "json" };
import openers from "./openers.json" with { type: "json" };
import partnerHome from "./partnerHome.json" with { type: "json" };
import paywall from "./paywall.json" with { type: "json" };
import records from "./records.json" with { type: "json" };
import reminders from "./reminders.json" with { type: "json" };
import report from "./report.json" with { type: "json" };
import settings from "./settings.json" with { type: "json" };
import sharing from "./sharing.json" with { type: "json" };
import summary from "./summary.json" with { type: "json" };
import sync from "./sync.json" with { type: "json" };

export const ko = {
  archive,
  auth,
  calendar,
  coaching,
  common,
  cycle,
  dayLog,
  email,
  guide,
  home,
  importExport,
  legal,
  messages,
  notes,
  onboarding,
  openers,
  partnerHome,
  paywall,
  records,
  reminders,
  report,
  settings,
  sharing,
  summary,
  sync,
};
