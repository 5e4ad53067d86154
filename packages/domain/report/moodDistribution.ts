import { type DayLog, MOODS, type Mood } from "../dayLog";

/** `percentage` is of the days with a mood, rounded to an integer. */
export type MoodShare = { mood: Mood; dayCount: number; percentage: number };

/** Returns the logged moods, most frequent first. */
export function buildMoodDistribution(dayLogs: readonly DayLog[]): MoodShare[] {
  const moodLogs = dayLogs.filter(({ mood }) => mood !== null);
  return MOODS.flatMap((mood) => {
    const dayCount = moodLogs.filter((dayLog) => dayLog.mood === mood).length;
    if (dayCount === 0) return [];
    return { mood, dayCount, percentage: Math.round((100 * dayCount) / moodLogs.length) };
  }).sort((left, right) => right.dayCount - left.dayCount);
}
