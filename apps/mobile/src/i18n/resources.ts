import enAuth from './locales/en/auth.json';
import enCommon from './locales/en/common.json';
import enCouples from './locales/en/couples.json';
import enErrors from './locales/en/errors.json';
import enGallery from './locales/en/gallery.json';
import enSettings from './locales/en/settings.json';
import enUpload from './locales/en/upload.json';
import trAuth from './locales/tr/auth.json';
import trCommon from './locales/tr/common.json';
import trCouples from './locales/tr/couples.json';
import trErrors from './locales/tr/errors.json';
import trGallery from './locales/tr/gallery.json';
import trSettings from './locales/tr/settings.json';
import trUpload from './locales/tr/upload.json';

export const languages = ['tr', 'en'] as const;

export type Language = (typeof languages)[number];

export const resources = {
  en: {
    translation: {
      auth: enAuth,
      common: enCommon,
      couples: enCouples,
      errors: enErrors,
      gallery: enGallery,
      settings: enSettings,
      upload: enUpload,
    },
  },
  tr: {
    translation: {
      auth: trAuth,
      common: trCommon,
      couples: trCouples,
      errors: trErrors,
      gallery: trGallery,
      settings: trSettings,
      upload: trUpload,
    },
  },
};
