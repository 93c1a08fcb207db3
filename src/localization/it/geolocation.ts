import type { Catalog } from '../types';

export const geolocation: Catalog<'it'>['geolocation'] = {
  title: 'Posizione',
  explainer: {
    title: 'Risparmia energia quando sono tutti fuori',
    ecoTitle: 'Abbassa dopo 10 minuti',
    ecoDetail: 'e rialza quando qualcuno rientra',
    privacyTitle: 'La tua posizione resta sul telefono',
    privacyDetail: 'Viene inviato solo «a casa» o «fuori»',
    permissionTitle: 'Alla richiesta, scegli «Sempre»',
    permissionTitleAndroid: 'Alla richiesta, scegli «Consenti sempre»',
    permissionDetail: 'così funziona anche ad app chiusa',
  },
  noHome: {
    title: 'Ancora nessuna casa',
    message:
      'Aggiungi un termostato e Tepore potrà abbassare il riscaldamento quando sono tutti fuori.',
  },
  status: {
    notSetUp: 'Da configurare',
    notSetUpOwner: 'Per iniziare, imposta la posizione della casa.',
    notSetUpMember: 'Il proprietario non ha ancora impostato la posizione della casa.',
    turnedOff: 'Disattivata',
    turnedOffDetail: 'Il riscaldamento segue il programma, ovunque tu sia.',
    inactive: 'Inattiva',
    inactiveDetail: 'Non partecipa ancora nessun telefono.',
    waiting: 'In attesa di un telefono',
    waitingDetail: 'Eco può partire solo quando ogni telefono ha inviato il suo stato.',
    homeDetail: 'Eco parte 10 min dopo l’uscita di tutti.',
    countdownDetail: 'Eco parte tra {{duration}}, alle {{time}}.',
    startingDetail: 'Eco sta partendo.',
    ecoDetail: 'Eco dalle {{time}} per le stanze in Auto.',
    resumedDetail: 'Il programma prosegue finché non escono di nuovo tutti.',
  },
  presence: {
    home: 'A casa',
    away: 'Fuori',
    unknown: 'Non noto',
    notCounted: 'Non conta',
    reported: 'dalle {{time}} · aggiornato {{relativeTime}}',
    notReported: 'Ancora nessun dato',
  },
  participation: {
    label: 'Il mio telefono partecipa',
    otherPhone: 'Partecipa l’altro tuo telefono. Attiva per usare questo al suo posto.',
    moveTitle: 'Usare questo telefono al suo posto?',
    moveMessage:
      'L’altro tuo telefono partecipa in {{home}} e non verrà più contato. Scegli il telefono che porti sempre con te.',
    moveConfirm: 'Usa questo telefono',
    moveCancel: 'Tieni l’altro telefono',
  },
  homeSwitch: {
    label: 'Geolocalizzazione della casa',
    detail: 'Vale per tutti i membri',
    needsLocation: 'Prima imposta la posizione della casa.',
  },
  area: {
    mapLabel: 'Mappa con il segnaposto e il raggio della casa',
    radius: 'Raggio',
    useMyPosition: 'La mia posizione',
    coordinates: 'Coordinate',
    ownerOnly: 'Solo il proprietario può spostare il segnaposto o cambiare il raggio.',
    saveHint: 'Tocca la mappa o tieni premuto il segnaposto. Lo vedono tutti i membri.',
    save: 'Salva posizione',
    saved: 'Posizione salvata.',
    positionDenied: 'Tepore non ha il permesso di usare la tua posizione.',
    positionFailed:
      'Posizione non trovata. Controlla che la localizzazione sia attiva o inserisci le coordinate.',
  },
  coordinates: {
    title: 'Posizione della casa',
    subtitle: 'In gradi decimali, come nelle app di mappe. Sud e ovest sono negativi.',
    latitude: 'Latitudine',
    longitude: 'Longitudine',
    radius: 'Raggio in metri',
    latitudeInvalid: 'Inserisci una latitudine da −90 a 90, ad esempio 45,4642.',
    longitudeInvalid: 'Inserisci una longitudine da −180 a 180, ad esempio 9,19.',
    radiusInvalid: 'Inserisci un raggio in metri interi, da 200 a 5000.',
  },
  permission: {
    title: 'Questo telefono non può partecipare',
    undetermined:
      'A Tepore serve la tua posizione per capire quando esci. Attiva la partecipazione per ricevere di nuovo la richiesta.',
    denied:
      'L’accesso alla posizione è negato, quindi Tepore non sa quando esci. Consentilo sempre in Impostazioni, poi attiva la partecipazione.',
    whileInUse:
      'La posizione è consentita solo ad app aperta, quindi Tepore non noterebbe il tuo rientro. Consentila sempre in Impostazioni, poi attiva la partecipazione.',
    approximate:
      'Una posizione approssimativa non basta a capire se sei a casa. Consenti la posizione esatta in Impostazioni, poi attiva la partecipazione.',
    locationOff:
      'La localizzazione è disattivata su questo telefono. Abilitala in Impostazioni, poi attiva la partecipazione.',
    openSettings: 'Apri Impostazioni',
  },
  revokedBanner: {
    message:
      'Questo telefono non ha più accesso alla posizione e non conta per la geolocalizzazione.',
    action: 'Verifica',
  },
  awayBanner: {
    title: 'Sono tutti fuori',
    resume: 'Riprendi programma',
    resumed: 'Programma ripreso.',
    participantsTitle: 'I telefoni che partecipano sono fuori',
  },
  interruption: {
    locationOffTitle: 'Posizione disattivata',
    locationOff:
      'Questo telefono partecipa ancora, ma Eco non può partire finché non riattivi la posizione.',
    unsentTitle: 'Questo telefono non sa dove si trova',
    unsent:
      'Tepore sta ancora cercando di comunicarlo. Fino ad allora vale il suo ultimo aggiornamento.',
  },
};
