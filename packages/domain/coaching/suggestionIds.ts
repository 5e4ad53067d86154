import type { Phase } from "../cycle";
import type { SymptomId } from "../dayLog";

// Coaching records store these IDs, so a released ID must not be renamed or removed.
// Each ID belongs to one list only: `listSuggestions` relies on that to avoid repeats.

export const SUGGESTION_IDS_BY_PHASE = {
  menstrual: [
    "takeCareOfDinner",
    "restockPeriodSupplies",
    "makeWarmDrink",
    "offerNightIn",
    "doLaundry",
    "setUpRestSpot",
    "runErrand",
    "offerWarmBath",
    "offerRide",
    "prepareForMorning",
  ],
  follicular: [
    "tryNewPlace",
    "askAboutGoal",
    "cookNewRecipe",
    "takeDaylightWalk",
    "askWhatHelpedLastTime",
    "planDayTrip",
    "finishPostponedTask",
    "makePlaylist",
    "joinHobby",
    "bringSeasonalFruit",
  ],
  ovulatory: [
    "planDateNight",
    "giveSpecificCompliment",
    "watchSunset",
    "planTimeWithFriends",
    "bringFlowers",
    "askNewQuestion",
    "packPicnic",
    "takePhotoTogether",
    "exerciseTogether",
    "playGame",
  ],
  luteal: [
    "stockFavoriteSnack",
    "listenWithoutFixing",
    "keepEveningFree",
    "tidyOneSpot",
    "takeEveningStroll",
    "prepareBreakfast",
    "watchComfortShow",
    "offerTwoOptions",
    "windDownEarly",
    "offerAloneTime",
  ],
} as const satisfies Record<Phase, readonly string[]>;

export const SUGGESTION_IDS_BY_SYMPTOM = {
  cramps: ["bringHeatPad", "coverStandingTasks"],
  headache: ["lowerNoise", "bringWaterAndSnack"],
  backPain: ["offerBackRub", "carryHeavyThings"],
  migraine: ["darkenRoom", "handleInterruptions"],
  breastTenderness: ["askBeforeHugging", "offerSoftTop"],
  pelvicPain: ["bringPillows", "offerHelpGettingCare"],
  bodyAches: ["prepareFootSoak", "putThingsWithinReach"],
  bloating: ["suggestCasualEvening", "brewHerbalTea"],
  nausea: ["makeGingerTea", "airOutRoom"],
  diarrhea: ["bringFluids", "keepPlansNearHome"],
  constipation: ["serveFiberMeal", "allowExtraTime"],
  indigestion: ["serveEarlyDinner", "sitUpAfterMeal"],
  vomiting: ["offerSmallSips", "stayReachable"],
  appetiteLoss: ["offerSmallPlate", "offerSmoothie"],
  fatigue: ["makeTimeForNap", "coverEveningRoutine"],
  dizziness: ["offerSeatAndArm", "clearWalkway"],
  acne: ["changePillowcase", "sayWhatYouLove"],
  swelling: ["setUpFootrest", "serveLowSaltMeal"],
  hotFlashes: ["coolRoom", "bringCoolCloth"],
  chills: ["bringBlanket", "bringHotSoup"],
  poorConcentration: ["writeDownPlans", "protectFocusTime"],
} as const satisfies Record<SymptomId, readonly [string, string]>;

export const ANY_SYMPTOM_SUGGESTION_ID = "askWhatWouldHelp";

export const ANY_DAY_SUGGESTION_IDS = [
  "takeChore",
  "sayThankYou",
  "bringUsualDrink",
  "putPhoneAway",
  "leaveNote",
  "fixSmallThing",
  "shareOldPhoto",
  "offerHug",
  "askHowItWent",
  "washDishes",
  "sendVoiceMessage",
  "takeOverPlanning",
  "shareSomethingFunny",
] as const;

export const SUGGESTION_IDS = [
  ...Object.values(SUGGESTION_IDS_BY_PHASE).flat(),
  ...Object.values(SUGGESTION_IDS_BY_SYMPTOM).flat(),
  ANY_SYMPTOM_SUGGESTION_ID,
  ...ANY_DAY_SUGGESTION_IDS,
] as const;
export type SuggestionId = (typeof SUGGESTION_IDS)[number];

export function isSuggestionId(value: string): value is SuggestionId {
  return SUGGESTION_IDS.some((suggestionId) => suggestionId === value);
}
