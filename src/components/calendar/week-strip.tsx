export function WeekStrip(_: { overview: unknown }): null {
  return null;
}
