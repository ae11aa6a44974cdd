module.exports = {
  name: 'Rendeu',
  slug: 'rendeu',
  scheme: 'rendeu',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
