export const REGIONS = {
  us: {
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
    groupSeparator: ',',
  },
  german: {
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupSeparator: '.',
  },
  swiss: {
    languageTag: 'de-CH',
    regionCode: 'CH',
    currencyCode: 'CHF',
    decimalSeparator: '.',
    groupSeparator: '’',
  },
  indian: {
    languageTag: 'en-IN',
    regionCode: 'IN',
    currencyCode: 'INR',
    decimalSeparator: '.',
    groupSeparator: ',',
  },
  french: {
    languageTag: 'fr-FR',
    regionCode: 'FR',
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupSeparator: '\u202f',
  },
};
