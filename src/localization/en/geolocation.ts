export const geolocation = {
  title: 'Geolocation',
  explainer: {
    title: 'Save energy when everyone is out',
    ecoTitle: 'Turns down after 10 minutes',
    ecoDetail: 'and back up when someone returns',
    privacyTitle: 'Your position stays on this phone',
    privacyDetail: 'Only “home” or “away” is sent',
    permissionTitle: 'Choose “Always” when asked',
    permissionTitleAndroid: 'Choose “Allow all the time” when asked',
    permissionDetail: 'so that it works with the app closed',
  },
  noHome: {
    title: 'No home yet',
    message: 'Add a thermostat, and Tepore can turn the heating down when everyone is out.',
  },
  status: {
    notSetUp: 'Not set up',
    notSetUpOwner: 'Set the home’s location to begin.',
    notSetUpMember: 'The owner has not set the home’s location yet.',
    turnedOff: 'Turned off',
    turnedOffDetail: 'The heating follows its program, wherever you are.',
    inactive: 'Inactive',
    inactiveDetail: 'No phone participates yet.',
    waiting: 'Waiting for a phone',
    waitingDetail: 'Eco cannot start until every phone has reported.',
    homeDetail: 'Eco starts 10 min after everyone leaves.',
    countdownDetail: 'Eco starts in {{duration}}, at {{time}}.',
    startingDetail: 'Eco is starting now.',
    ecoDetail: 'Eco since {{time}} for rooms in Auto.',
    resumedDetail: 'The program runs until the next time everyone leaves.',
  },
  presence: {
    home: 'Home',
    away: 'Away',
    unknown: 'Unknown',
    notCounted: 'Not counted',
    reported: 'since {{time}} · updated {{relativeTime}}',
    notReported: 'No report yet',
  },
  participation: {
    label: 'My device participates',
    otherPhone: 'Your other phone participates. Turn on to use this one instead.',
    moveTitle: 'Use this phone instead?',
    moveMessage:
      'Your other phone participates in {{home}} and will stop counting. Choose the phone that you always carry.',
    moveConfirm: 'Use this phone',
    moveCancel: 'Keep the other phone',
  },
  homeSwitch: {
    label: 'Geolocation for this home',
    detail: 'Applies to every member',
    needsLocation: 'Set the home’s location first.',
  },
  area: {
    mapLabel: 'Map with the home’s pin and radius',
    radius: 'Radius',
    useMyPosition: 'Use my position',
    coordinates: 'Coordinates',
    ownerOnly: 'Only the owner can move the pin or change the radius.',
    saveHint: 'Tap the map or hold the pin to move it. All members can see it.',
    save: 'Save location',
    saved: 'Location saved.',
    positionDenied: 'Tepore is not allowed to use your position.',
    positionFailed:
      'Your position could not be found. Check that location is on, or enter the coordinates.',
  },
  coordinates: {
    title: 'Home location',
    subtitle: 'In decimal degrees, as a map app shows them. South and west are negative.',
    latitude: 'Latitude',
    longitude: 'Longitude',
    radius: 'Radius in metres',
    latitudeInvalid: 'Enter a latitude from −90 to 90, such as 45.4642.',
    longitudeInvalid: 'Enter a longitude from −180 to 180, such as 9.19.',
    radiusInvalid: 'Enter a radius in whole metres, from 200 to 5000.',
  },
  permission: {
    title: 'This phone cannot participate',
    undetermined:
      'Tepore needs your location to tell when you leave home. Turn participation on to be asked again.',
    denied:
      'Location access is denied, so Tepore cannot tell when you leave home. Allow it at all times in Settings, then turn participation on.',
    whileInUse:
      'Location is allowed only while the app is open, so Tepore would miss your return. Allow it at all times in Settings, then turn participation on.',
    approximate:
      'An approximate location cannot tell home from away. Allow precise location in Settings, then turn participation on.',
    locationOff:
      'Location is switched off on this phone. Switch it on in Settings, then turn participation on.',
    openSettings: 'Open Settings',
  },
  revokedBanner: {
    message: 'This phone lost access to its location and no longer counts for geolocation.',
    action: 'Review',
  },
  awayBanner: {
    title: 'Everyone is away',
    resume: 'Resume program',
    resumed: 'Program resumed.',
    participantsTitle: 'Participating phones are away',
  },
  interruption: {
    locationOffTitle: 'Location is off',
    locationOff:
      'This phone still participates, but eco cannot start until you switch location back on.',
    unsentTitle: 'This phone cannot tell where it is',
    unsent: 'Tepore is still trying to pass that on. Until then, its last report counts.',
  },
} as const;
