import type { Catalog } from '../types';

export const errors: Catalog<'it'>['errors'] = {
  codes: {
    no_connection: 'Nessuna connessione. Controlla la rete e riprova.',
    session_ended: 'La sessione è stata chiusa.',
    unexpected_response: 'Qualcosa è andato storto. Riprova tra poco.',
    bad_request: 'Tepore non ha potuto leggere la richiesta. Aggiorna l’app e riprova.',
    unauthorized: 'La sessione è scaduta. Accedi di nuovo.',
    owner_required: 'Può farlo solo il proprietario di questa casa.',
    not_found: 'L’elemento non è più disponibile. Potrebbe essere stato rimosso.',
    method_not_allowed: 'Questa versione dell’app non può farlo. Aggiornala e riprova.',
    conflict: 'Qualcun altro ha fatto una modifica nello stesso momento. Controlla e riprova.',
    payload_too_large: 'È troppo lungo. Accorcialo e riprova.',
    validation_failed: 'Uno dei valori non è consentito. Controllalo e riprova.',
    rate_limited: 'Troppi tentativi. Attendi qualche minuto e riprova.',
    internal_error: 'Abbiamo avuto un problema. Riprova tra poco.',
    service_unavailable: 'Tepore non è disponibile al momento. Riprova tra poco.',
    sign_in_code_invalid:
      'Il codice non è corretto. Controlla l’ultima e-mail o richiedine uno nuovo.',
    sign_in_code_expired: 'Il codice non è più valido. Richiedine uno nuovo.',
    mail_unavailable: 'Impossibile inviare l’e-mail. Riprova tra poco.',
    home_limit_reached: 'L’account non può avere altre case. Prima abbandonane o eliminane una.',
    member_limit_reached: 'Questa casa non può avere altri membri.',
    invite_limit_reached: 'Questa casa ha troppi inviti in sospeso. Prima revocane uno.',
    already_member: 'Questa persona fa già parte della casa.',
    invite_expired: 'L’invito è scaduto. Chiedine uno nuovo al proprietario.',
    invite_revoked: 'Il proprietario ha revocato l’invito.',
    invite_already_answered: 'Questo invito ha già avuto risposta.',
    owner_cannot_leave:
      'Prima di abbandonare la casa, trasferiscila a un altro membro o eliminala.',
    new_owner_not_member: 'Questa persona non fa più parte della casa.',
    owned_home_undecided: 'Scegli cosa fare con ogni casa di tua proprietà.',
    code_unknown: 'Nessun termostato ha questo codice. Controlla l’etichetta e riprova.',
    already_claimed:
      'Questo termostato è già abbinato. Se non è in una delle tue case, il proprietario deve prima dissociarlo.',
    device_offline: 'Questo termostato è offline. Controlla alimentazione e Wi-Fi, poi riprova.',
    thermostat_offline: 'Termostato offline. Controlla alimentazione e Wi-Fi.',
    command_id_conflict: 'Impossibile inviare la modifica. Ripetila.',
    thermostat_limit_reached: 'Questa casa non può avere altri termostati.',
    powered_off: 'Questo termostato è spento. Prima accendilo.',
    holiday_active: 'È in corso una vacanza. Annullala per regolare il riscaldamento.',
    extension_limit_exceeded: 'Puoi prolungare una fascia di 3 ore al massimo.',
    auto_mode_required: 'Puoi prolungare una fascia solo in Auto.',
    not_participating: 'La geolocalizzazione non è attiva su questo telefono.',
  },
  input: {
    nameBlank: 'Inserisci un nome.',
    nameTooLong: 'Il nome può avere al massimo 24 caratteri.',
    nameControlCharacter:
      'Il nome non può contenere tabulazioni, ritorni a capo o altri caratteri di controllo.',
    emailInvalid: 'Inserisci un indirizzo e-mail come nome@example.com.',
    signInCodeInvalid: 'Inserisci le 6 cifre che trovi nell’e-mail.',
    pairingCodeLength: 'Il codice di abbinamento ha 12 caratteri, tra lettere e cifre.',
    pairingCodeCharacters: 'Il codice di abbinamento ha solo lettere e cifre, e mai la U.',
  },
  connection: {
    noConnection: 'Nessuna connessione',
    serverUnavailable: 'Tepore non risponde',
    lastUpdated:
      'Ultimo aggiornamento: {{time}}. I termostati continuano a seguire le loro impostazioni.',
    loadFailed: 'Impossibile caricare le tue case',
  },
};
