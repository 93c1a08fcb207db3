import type { Catalog } from '../types';

export const geolocation: Catalog<'es'>['geolocation'] = {
  title: 'Ubicación',
  explainer: {
    title: 'Ahorra energía cuando no hay nadie en casa',
    ecoTitle: 'Baja a los 10 minutos',
    ecoDetail: 'y sube cuando vuelve alguien',
    privacyTitle: 'Tu ubicación se queda en este teléfono',
    privacyDetail: 'Solo se envía «en casa» o «fuera»',
    permissionTitle: 'Elige «Siempre» en el aviso',
    permissionTitleAndroid: 'Elige «Permitir siempre» en el aviso',
    permissionDetail: 'para que funcione con la app cerrada',
  },
  noHome: {
    title: 'Aún no tienes ninguna casa',
    message: 'Añade un termostato y Tepore podrá bajar la calefacción cuando no haya nadie.',
  },
  status: {
    notSetUp: 'Sin configurar',
    notSetUpOwner: 'Para empezar, indica la ubicación de la casa.',
    notSetUpMember: 'El propietario aún no ha indicado la ubicación de la casa.',
    turnedOff: 'Desactivada',
    turnedOffDetail: 'La calefacción sigue su programa, estés donde estés.',
    inactive: 'Inactiva',
    inactiveDetail: 'Aún no participa ningún teléfono.',
    waiting: 'Esperando a un teléfono',
    waitingDetail: 'Eco no empieza hasta que todos los teléfonos envíen su estado.',
    homeDetail: 'Eco empieza 10 min después de salir todos.',
    countdownDetail: 'Eco empieza en {{duration}}, a las {{time}}.',
    startingDetail: 'Eco está empezando.',
    ecoDetail: 'Eco desde las {{time}} en las habitaciones en Auto.',
    resumedDetail: 'El programa sigue hasta la próxima vez que salgan todos.',
  },
  presence: {
    home: 'En casa',
    away: 'Fuera',
    unknown: 'Sin datos',
    notCounted: 'No cuenta',
    reported: 'desde las {{time}} · actualizado {{relativeTime}}',
    notReported: 'Aún sin datos',
  },
  participation: {
    label: 'Mi teléfono participa',
    otherPhone: 'Participa tu otro teléfono. Actívalo para usar este en su lugar.',
    moveTitle: '¿Usar este teléfono en su lugar?',
    moveMessage:
      'Tu otro teléfono participa en {{home}} y dejará de contar. Elige el teléfono que llevas siempre contigo.',
    moveConfirm: 'Usar este teléfono',
    moveCancel: 'Mantener el otro',
  },
  homeSwitch: {
    label: 'Geolocalización de esta casa',
    detail: 'Se aplica a todos los miembros',
    needsLocation: 'Indica primero la ubicación de la casa.',
  },
  area: {
    mapLabel: 'Mapa con el marcador y el radio de la casa',
    radius: 'Radio',
    useMyPosition: 'Mi ubicación',
    coordinates: 'Coordenadas',
    ownerOnly: 'Solo el propietario puede mover el marcador o cambiar el radio.',
    saveHint: 'Toca el mapa o mantén pulsado el marcador. Lo ven todos los miembros.',
    save: 'Guardar ubicación',
    saved: 'Ubicación guardada.',
    positionDenied: 'Tepore no tiene permiso para usar tu ubicación.',
    positionFailed:
      'No se ha encontrado tu ubicación. Comprueba que esté activada o introduce las coordenadas.',
  },
  coordinates: {
    title: 'Ubicación de la casa',
    subtitle: 'En grados decimales, como en una app de mapas. El sur y el oeste son negativos.',
    latitude: 'Latitud',
    longitude: 'Longitud',
    radius: 'Radio en metros',
    latitudeInvalid: 'Introduce una latitud de −90 a 90, como 45,4642.',
    longitudeInvalid: 'Introduce una longitud de −180 a 180, como 9,19.',
    radiusInvalid: 'Introduce un radio en metros enteros, de 200 a 5000.',
  },
  permission: {
    title: 'Este teléfono no puede participar',
    undetermined:
      'Tepore necesita tu ubicación para saber cuándo sales. Activa la participación para que se te pregunte de nuevo.',
    denied:
      'Sin acceso a la ubicación, Tepore no sabe cuándo sales. Permítelo siempre en Ajustes y activa la participación.',
    whileInUse:
      'La ubicación solo se permite con la app abierta, así que Tepore no detectaría tu vuelta. Permítela siempre en Ajustes y activa la participación.',
    approximate:
      'Una ubicación aproximada no indica si estás en casa. Permite la ubicación exacta en Ajustes y activa la participación.',
    locationOff:
      'La ubicación está desactivada en este teléfono. Habilítala en Ajustes y activa la participación.',
    openSettings: 'Abrir Ajustes',
  },
  revokedBanner: {
    message:
      'Este teléfono ha perdido el acceso a la ubicación y ya no cuenta para la geolocalización.',
    action: 'Revisar',
  },
  awayBanner: {
    title: 'No hay nadie en casa',
    resume: 'Reanudar programa',
    resumed: 'Programa reanudado.',
    participantsTitle: 'Los teléfonos que participan están fuera',
  },
  interruption: {
    locationOffTitle: 'Ubicación desactivada',
    locationOff:
      'Este teléfono sigue participando, pero Eco no puede empezar hasta que actives la ubicación.',
    unsentTitle: 'Este teléfono no sabe dónde está',
    unsent: 'Tepore sigue intentando comunicarlo. Hasta entonces cuenta su último informe.',
  },
};
