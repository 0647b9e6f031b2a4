module.exports = {
  name: 'Twofoil',
  slug: 'twofoil-dev',
  version: require('../package.json').version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
