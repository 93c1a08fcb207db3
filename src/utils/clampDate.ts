export interface DateLimits {
  minimumDate?: Date;
  maximumDate?: Date;
}

export function clampDate(date: Date, { minimumDate, maximumDate }: DateLimits): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
