export default {
  name: 'Tepore Dev',
  slug: 'tepore-dev',
  scheme: 'tepore-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'dark',
};
