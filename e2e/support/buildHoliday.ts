const DAY_MS = 86_400_000;

/** Builds an antifreeze holiday that ends in 9 days. A negative offset makes it active. */
export function buildHoliday(startDayOffset: number) {
  return {
    startAt: new Date(Date.now() + startDayOffset * DAY_MS).toISOString(),
    endAt: new Date(Date.now() + 9 * DAY_MS).toISOString(),
    action: 'antifreeze',
    antifreezeC: 7,
  };
}
