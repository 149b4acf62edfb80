import enAddresses from './locales/en/addresses.json';
import enAlbum from './locales/en/album.json';
import enAuth from './locales/en/auth.json';
import enBiometrics from './locales/en/biometrics.json';
import enCommon from './locales/en/common.json';
import enConnection from './locales/en/connection.json';
import enContent from './locales/en/content.json';
import enCouples from './locales/en/couples.json';
import enDeliveries from './locales/en/deliveries.json';
import enErrors from './locales/en/errors.json';
import enGallery from './locales/en/gallery.json';
import enGuide from './locales/en/guide.json';
import enHome from './locales/en/home.json';
import enMessages from './locales/en/messages.json';
import enNotifications from './locales/en/notifications.json';
import enOrders from './locales/en/orders.json';
import enPhotoManagement from './locales/en/photoManagement.json';
import enProducts from './locales/en/products.json';
import enSelectionExport from './locales/en/selectionExport.json';
import enSettings from './locales/en/settings.json';
import enShop from './locales/en/shop.json';
import enSongs from './locales/en/songs.json';
import enUpload from './locales/en/upload.json';
import trAddresses from './locales/tr/addresses.json';
import trAlbum from './locales/tr/album.json';
import trAuth from './locales/tr/auth.json';
import trBiometrics from './locales/tr/biometrics.json';
import trCommon from './locales/tr/common.json';
import trConnection from './locales/tr/connection.json';
import trContent from './locales/tr/content.json';
import trCouples from './locales/tr/couples.json';
import trDeliveries from './locales/tr/deliveries.json';
import trErrors from './locales/tr/errors.json';
import trGallery from './locales/tr/gallery.json';
import trGuide from './locales/tr/guide.json';
import trHome from './locales/tr/home.json';
import trMessages from './locales/tr/messages.json';
import trNotifications from './locales/tr/notifications.json';
import trOrders from './locales/tr/orders.json';
import trPhotoManagement from './locales/tr/photoManagement.json';
import trProducts from './locales/tr/products.json';
import trSelectionExport from './locales/tr/selectionExport.json';
import trSettings from './locales/tr/settings.json';
import trShop from './locales/tr/shop.json';
import trSongs from './locales/tr/songs.json';
import trUpload from './locales/tr/upload.json';

export const languages = ['tr', 'en'] as const;

export type Language = (typeof languages)[number];

export const resources = {
  en: {
    translation: {
      addresses: enAddresses,
      album: enAlbum,
      auth: enAuth,
      biometrics: enBiometrics,
      common: enCommon,
      connection: enConnection,
      content: enContent,
      couples: enCouples,
      deliveries: enDeliveries,
      errors: enErrors,
      gallery: enGallery,
      guide: enGuide,
      home: enHome,
      messages: enMessages,
      notifications: enNotifications,
      orders: enOrders,
      photoManagement: enPhotoManagement,
      products: enProducts,
      selectionExport: enSelectionExport,
      settings: enSettings,
      shop: enShop,
      songs: enSongs,
      upload: enUpload,
    },
  },
  tr: {
    translation: {
      addresses: trAddresses,
      album: trAlbum,
      auth: trAuth,
      biometrics: trBiometrics,
      common: trCommon,
      connection: trConnection,
      content: trContent,
      couples: trCouples,
      deliveries: trDeliveries,
      errors: trErrors,
      gallery: trGallery,
      guide: trGuide,
      home: trHome,
      messages: trMessages,
      notifications: trNotifications,
      orders: trOrders,
      photoManagement: trPhotoManagement,
      products: trProducts,
      selectionExport: trSelectionExport,
      settings: trSettings,
      shop: trShop,
      songs: trSongs,
      upload: trUpload,
    },
  },
};
