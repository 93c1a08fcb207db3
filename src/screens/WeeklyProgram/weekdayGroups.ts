/** Weekday 0 is Monday. */
export const WEEKDAY_GROUPS = {
  weekdays: [0, 1, 2, 3, 4],
  weekend: [5, 6],
  allDays: [0, 1, 2, 3, 4, 5, 6],
};
