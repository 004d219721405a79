import {randomUUID} from 'node:crypto';

export function buildPhoto(name = 'photo.jpg') {
  return {
    id: randomUUID(),
    kind: 'photo',
    name,
    mediaType: 'image/jpeg',
    byteCount: 1024,
    hasPreview: true,
    width: 64,
    height: 48,
  };
}

export function buildProfile(overrides = {}) {
  return {
    legalName: 'Birch Knits',
    city: 'Ningbo',
    language: 'en',
    description: {en: '', zh: ''},
    categories: [],
    services: [],
    qualityLevel: null,
    workModes: [],
    sites: [],
    certificates: [],
    photos: [],
    types: ['factory'],
    country: 'CN',
    updatedAt: null,
    ...overrides,
  };
}
