import type { Role } from "../user";

/** In display order. Messages store these IDs, so a released ID must not be renamed or removed. */
export const OPENER_IDS_BY_ROLE = {
  partner: [
    "howAreYouFeeling",
    "takeItEasy",
    "hereForYou",
    "thinkingOfYou",
    "needAnything",
    "dinnerIsOnMe",
    "companyOrSpace",
    "haveYouEaten",
    "wantToTalk",
    "leaveChoresToMe",
    "walkLater",
    "proudOfYou",
    "loveYou",
    "sleepWell",
  ],
  tracker: [
    "thankYou",
    "thatHelped",
    "feelingBetter",
    "roughDay",
    "needHug",
    "needQuietTime",
    "canYouHandleDinner",
    "stayInTonight",
    "walkLater",
    "callMe",
    "thinkingOfYou",
    "loveYou",
  ],
} as const satisfies Record<Role, readonly string[]>;
export type OpenerId = (typeof OPENER_IDS_BY_ROLE)[Role][number];

const OPENER_IDS = Object.values(OPENER_IDS_BY_ROLE).flat();

export function isOpenerId(value: string): value is OpenerId {
  return OPENER_IDS.some((openerId) => openerId === value);
}
