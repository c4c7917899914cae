const { version } = require('../package.json');

const NAVY = '#1E3A5F';

module.exports = {
  name: 'Hatstand',
  slug: 'hatstand',
  scheme: 'hatstand',
  version,
  description: 'One sign-in for all your clubs.',
  userInterfaceStyle: 'light',
  web: { lang: 'en-GB', themeColor: NAVY },
};
