import type { Catalog } from '../types';

export const errors: Catalog<'de'>['errors'] = {
  codes: {
    no_connection: 'Keine Verbindung. Prüfe dein Netzwerk und versuche es erneut.',
    session_ended: 'Du wurdest abgemeldet.',
    unexpected_response: 'Etwas ist schiefgelaufen. Versuche es gleich noch einmal.',
    bad_request:
      'Tepore konnte die Anfrage nicht lesen. Aktualisiere die App und versuche es erneut.',
    unauthorized: 'Deine Sitzung ist abgelaufen. Melde dich erneut an.',
    owner_required: 'Das kann nur der Eigentümer dieses Zuhauses.',
    not_found: 'Das ist nicht mehr verfügbar. Vielleicht wurde es entfernt.',
    method_not_allowed:
      'Diese App-Version kann das nicht. Aktualisiere sie und versuche es erneut.',
    conflict: 'Jemand anderes hat das gleichzeitig geändert. Prüfe es und versuche es erneut.',
    payload_too_large: 'Das ist zu lang. Kürze es und versuche es erneut.',
    validation_failed: 'Ein Wert ist nicht zulässig. Prüfe ihn und versuche es erneut.',
    rate_limited: 'Zu viele Versuche. Versuche es später erneut.',
    internal_error: 'Bei uns ist etwas schiefgelaufen. Versuche es gleich noch einmal.',
    service_unavailable: 'Tepore ist gerade nicht verfügbar. Versuche es gleich noch einmal.',
    sign_in_code_invalid:
      'Der Code stimmt nicht. Sieh in die neueste E-Mail oder fordere einen neuen an.',
    sign_in_code_expired: 'Der Code gilt nicht mehr. Fordere einen neuen an.',
    mail_unavailable: 'Wir konnten die E-Mail nicht senden. Versuche es gleich noch einmal.',
    home_limit_reached:
      'Für dieses Konto ist kein weiteres Zuhause möglich. Tritt zuerst aus einem aus oder lösche eines.',
    member_limit_reached: 'Dieses Zuhause kann keine weiteren Mitglieder haben.',
    invite_limit_reached: 'Dieses Zuhause hat zu viele offene Einladungen. Widerrufe zuerst eine.',
    already_member: 'Diese Person ist bereits Mitglied.',
    invite_expired: 'Die Einladung ist abgelaufen. Bitte den Eigentümer um eine neue.',
    invite_revoked: 'Der Eigentümer hat die Einladung widerrufen.',
    invite_already_answered: 'Die Einladung wurde bereits beantwortet.',
    owner_cannot_leave:
      'Übertrage das Zuhause an ein anderes Mitglied oder lösche es, bevor du austrittst.',
    new_owner_not_member: 'Diese Person ist nicht mehr Mitglied dieses Zuhauses.',
    owned_home_undecided: 'Wähle für jedes Zuhause, das dir gehört, was damit geschehen soll.',
    code_unknown: 'Kein Thermostat hat diesen Code. Prüfe das Etikett und versuche es erneut.',
    already_claimed:
      'Dieses Thermostat ist bereits gekoppelt. Gehört es zu keinem Zuhause von dir, muss sein Eigentümer es zuerst entkoppeln.',
    device_offline:
      'Dieses Thermostat ist offline. Prüfe Stromversorgung und WLAN und versuche es erneut.',
    thermostat_offline: 'Thermostat offline. Prüfe Stromversorgung und Verbindung.',
    command_id_conflict: 'Die Änderung wurde nicht gesendet. Nimm sie noch einmal vor.',
    thermostat_limit_reached: 'Dieses Zuhause kann keine weiteren Thermostate haben.',
    powered_off: 'Dieses Thermostat ist aus. Schalte es zuerst ein.',
    holiday_active: 'Ein Urlaub läuft. Hebe ihn auf, um die Heizung zu steuern.',
    extension_limit_exceeded: 'Eine Phase lässt sich um höchstens 3 Stunden verlängern.',
    override_limit_reached: 'Dieser Raum hat schon 8 Pläne. Sage zuerst einen ab.',
    action_ended: 'Das ist schon beendet oder wurde abgesagt.',
    device_update_required: 'Dafür braucht dieses Thermostat ein Update.',
    auto_mode_required: 'Eine Phase lässt sich nur im Auto-Modus verlängern.',
    bridge_code_unknown: 'Dieser Code ist ungültig. Fordere einen neuen an.',
    bridge_code_used: 'Dieser Code wurde schon verwendet. Fordere einen neuen an.',
    bridge_code_expired: 'Dieser Code ist abgelaufen. Fordere einen neuen an.',
    bridge_offline:
      'Die Zigbee-Bridge ist offline. Prüfe, ob ihr Computer läuft und verbunden ist.',
    valve_in_use: 'Dieses Ventil gehört zu einem anderen Raum.',

    not_participating: 'Geofencing ist für dieses Handy nicht eingeschaltet.',
    app_outdated: 'Aktualisiere Tepore. Diese Version ist zu alt.',
    deadline_exceeded:
      'Die Änderung kam zu spät an und wurde nicht übernommen. Versuche es erneut.',
  },
  rateLimitedFor: 'Zu viele Versuche. Versuche es in {{duration}} erneut.',
  input: {
    nameBlank: 'Gib einen Namen ein.',
    nameTooLong: 'Ein Name darf höchstens 24 Zeichen haben.',
    nameControlCharacter:
      'Ein Name darf keine Tabulatoren, Zeilenumbrüche oder anderen Steuerzeichen enthalten.',
    emailInvalid: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
    signInCodeInvalid: 'Gib die 6 Ziffern aus der E-Mail ein.',
    pairingCodeLength: 'Ein Kopplungscode hat 12 Buchstaben und Ziffern.',
    pairingCodeCharacters: 'Ein Kopplungscode enthält nur Buchstaben und Ziffern, aber nie ein U.',
  },
  connection: {
    noConnection: 'Keine Verbindung',
    serverUnavailable: 'Tepore antwortet nicht',
    lastUpdated: 'Stand: {{time}}. Deine Thermostate folgen weiter ihren Einstellungen.',
    loadFailed: 'Dein Zuhause wurde nicht geladen',
  },
};
