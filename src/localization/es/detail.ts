import type { Catalog } from '../types';

export const detail: Catalog<'es'>['detail'] = {
  hero: {
    inside: 'Interior',
    target: 'Objetivo',
    dial: 'Rueda de temperatura',
    idle: 'En reposo',
    notResponding: 'No responde',
    updated: 'Actualizado {{time}}',
  },
  power: {
    label: 'Encendido',
    confirmTitle: '¿Apagar «{{name}}»?',
    confirmMessage:
      'La calefacción seguirá apagada hasta que alguien la encienda, sin protección antihielo. Si te vas de viaje, mejor programa unas vacaciones con Antihielo.',
    turnOff: 'Apagar',
    turnOn: 'Encender',
    offTitle: 'Termostato apagado',
    offMessage: 'Sin protección antihielo. Enciéndelo para ajustar la calefacción.',
  },
  mode: 'Modo',
  status: {
    bandUntil: 'Tramo {{number}} hasta las {{time}}',
    extended: 'Ampliado',
    permanent: '{{temperature}} hasta que lo cambies',
    programPaused: 'El programa está en pausa',
    thenSetpoint: 'Después, {{temperature}}',
    setpointFrom: '{{temperature}} desde las {{time}}',
    offFrom: 'Apagado desde las {{time}}',
    confirming: 'Confirmando…',
    changeEnd: 'Cambiar',
    changeEndLabel: 'Cambiar la hora de fin',
    resume: 'Reanudar',
    resumeProgram: 'Reanudar programa',
    until: '{{temperature}} hasta las {{time}}',
    untilDate: '{{temperature}} hasta el {{time}}',
    band: 'Tramo {{number}}',
    untilArrival: '{{temperature}} hasta que vuelva alguien',
  },
  temporary: {
    title: 'Manual temporal',
    target: 'Objetivo temporal',
    message: 'Al terminar se reanuda el programa semanal.',
  },
  keepUntil: '{{temperature}} hasta las {{time}}',
  endTime: {
    until: 'Hasta',
    duration: 'Duración',
  },
  extend: {
    title: 'Ampliar tramo',
    options: 'Tiempo extra',
    option: '+{{duration}}',
    available: 'Este tramo termina a las {{time}}. Puedes añadir hasta {{remaining}}.',
    partlyUsed: 'Ya se ha ampliado {{used}}. Puedes añadir hasta {{remaining}} más.',
    exhausted: 'Ya se ha ampliado {{used}}, que es el límite.',
    remove: 'Quitar ampliación',
  },
  holiday: {
    blocked: 'Pausa o cancela las vacaciones para ajustar la calefacción.',
  },
  today: {
    now: 'Ahora',
    bands: 'Tramos de hoy',
    band: '{{temperature}} de {{start}} a {{end}}',
    currentBand: 'Ahora: {{temperature}} hasta las {{end}}',
  },
  links: {
    program: 'Programa',
    holiday: 'Vacaciones',
    history: 'Historial',
    settings: 'Ajustes',
  },
  needsUpdate:
    'Este termostato necesita una actualización para usar Boost o pausar unas vacaciones.',
};
