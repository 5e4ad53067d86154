import type { LocalDate, SharingCategory } from "@twotide/domain";
import type { SyncState } from "@twotide/sync";

export type Visibility =
  | "shared"
  /** A past period is not served, but today's phase is estimated from it. */
  | "phaseOnly"
  /** Past symptoms are not served, but the pattern warnings that they raise are. */
  | "patternsOnly"
  /** The phase is served again tomorrow. */
  | "hiddenToday"
  /** The server has not confirmed a hide or a switch-off, so it still serves the synced values. */
  | "pending"
  | "private";

type VisibilityInput = { category: SharingCategory; date: LocalDate; today: LocalDate };

function getVisibilityToday(state: SyncState, { category, today }: VisibilityInput): Visibility {
  const isSwitchedOff = !state.sharingSettings[category];
  const isHidden = state.sharingSettings.hiddenDates.includes(today);

  if (isSwitchedOff && !state.pendingRestrictions.includes(category)) return "private";
  if (isHidden && !state.pendingHiddenDates.includes(today)) {
    return category === "cycle" ? "hiddenToday" : "private";
  }
  return isSwitchedOff || isHidden ? "pending" : "shared";
}

/** Returns what a partner with an entitlement receives of `category` on `date`. */
export function getVisibility(state: SyncState, input: VisibilityInput): Visibility {
  const { link, sharingSettings } = state;
  const { category, date, today } = input;
  if (!link) return "private";

  const visibilityToday = getVisibilityToday(state, input);
  if (date >= today) return visibilityToday;
  if (category === "cycle") return visibilityToday === "shared" ? "phaseOnly" : visibilityToday;

  const arePatternsShared = sharingSettings.symptoms && sharingSettings.cycle;
  const isDateShared = date >= link.linkedAt && !sharingSettings.hiddenDates.includes(date);
  return category === "symptoms" && arePatternsShared && isDateShared ? "patternsOnly" : "private";
}
