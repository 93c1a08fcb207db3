import type { Catalog } from '../types';

export const homeMenu: Catalog<'fr'>['homeMenu'] = {
  open: 'Options pour {{home}}',
  ownedBy: 'Partagé avec vous par {{owner}}',
  memberCount: {
    one: '{{count}} membre',
    other: '{{count}} membres',
  },
  rename: 'Renommer le domicile',
  nameLabel: 'Nom du domicile',
  timeZone: {
    title: 'Passer au fuseau {{zone}} ?',
    message: 'Tous les programmes de ce domicile suivront le fuseau {{zone}}, où il est {{time}}.',
    confirm: 'Changer de fuseau',
  },
  leave: {
    action: 'Quitter ce domicile',
    title: 'Quitter « {{home}} » ?',
    message:
      'Vous ne pourrez plus voir ni piloter ses thermostats. Pour revenir, il faudra une nouvelle invitation.',
    done: 'Vous avez quitté « {{home}} ».',
  },
  delete: {
    action: 'Supprimer le domicile',
    title: 'Supprimer « {{home}} » ?',
    message:
      'Tous les membres perdent ce domicile. Chaque pièce perd son programme et son historique. Les thermostats muraux sont dissociés et suivront le programme par défaut. Cette action est irréversible.',
    done: 'Domicile « {{home}} » supprimé.',
    offlineNote: 'Un thermostat hors ligne garde ses réglages jusqu’à sa reconnexion.',
  },
};
