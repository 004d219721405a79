import type {ApplicationInput} from '@seamlane/contract/applications';

export function buildApplicationInput(overrides = {}): ApplicationInput {
  return {
    types: ['factory'],
    name: 'Tidewater Knits',
    country: 'CN',
    city: 'Ningbo',
    contactRole: 'proprietor',
    timeZone: 'Asia/Shanghai',
    agreementVersion: 1,
    agreementLanguage: 'en',
    isAgreementAccepted: true,
    signerName: 'Lin Wei',
    ...overrides,
  };
}
