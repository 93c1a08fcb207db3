import type { Catalog } from '../types';

export const server: Catalog<'it'>['server'] = {
  title: 'Server',
  useAnother: 'Usa un altro server',
  current: 'Server: {{server}}',
  explanation:
    'Se la tua casa ha un proprio server Tepore, inserisci il suo indirizzo. Lo trovi nell’e-mail di invito.',
  inUse: 'In uso',
  addressLabel: 'Indirizzo del server',
  submit: 'Usa questo server',
  useDefault: 'Torna al server predefinito',
  errors: {
    invalid: 'Inserisci un indirizzo come heat.example.com.',
    notHttps: 'Tepore usa solo connessioni sicure. L’indirizzo deve iniziare con https://.',
    unreachable:
      'Nessuna risposta da {{server}}. Controlla l’indirizzo e la connessione. Il server deve anche avere un certificato HTTPS valido.',
    notTepore: '{{server}} risponde, ma non è un server Tepore.',
    wrongPath: 'Tepore non si trova su {{server}}. Prova l’indirizzo senza l’ultima parte.',
    failing: '{{server}} ha un problema in questo momento. Riprova più tardi.',
  },
  switch: {
    title: 'Cambiare server?',
    target: 'Nuovo server',
    message:
      'Cambia solo se ti fidi di chi lo gestisce. Il tuo indirizzo e-mail e i dati della casa saranno conservati lì.',
    signOutEffect:
      'Questo telefono verrà disconnesso da qui. Il riscaldamento continua a funzionare.',
    confirm: 'Cambia',
    signOutFailed:
      '{{server}} non ha potuto disconnettere questo telefono. Se cambi comunque, potrebbe ancora inviare notifiche e considerarlo a casa o fuori.',
    confirmAnyway: 'Cambia comunque',
    invalidLinkTitle: 'Questo link non funziona',
    invalidLinkMessage: 'Non indica un server sicuro (https). Chiedi un nuovo invito.',
  },
  noPush: {
    title: 'Gli avvisi arrivano via e-mail',
    detail: 'Questo server non può inviare notifiche a questa app.',
  },
};
