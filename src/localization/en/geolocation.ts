export const geolocation = {} as const;
