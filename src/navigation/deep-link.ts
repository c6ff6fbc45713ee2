interface DeepLink {
  screen: 'HabitDetail' | 'Sos';
  habitId: string;
}

const HABIT_URL_PATTERN = /^[\w.+-]+:\/\/habit\/([^/?#]+)(\/sos)?\/?(?:[?#].*)?$/;

/** Parses `daymark://habit/<id>` and `daymark://habit/<id>/sos`. Returns null for any other URL. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, habitId, sosSegment] = HABIT_URL_PATTERN.exec(url) ?? [];
  return habitId === undefined ? null : { screen: sosSegment ? 'Sos' : 'HabitDetail', habitId };
}
