/** The explanations in iOS permission prompts. Android supplies its own. */
export const permissionTexts = {
  en: {
    NSFaceIDUsageDescription: 'Duvak uses Face ID so you can unlock it without your password.',
    NSPhotoLibraryAddUsageDescription: 'Duvak saves the wedding photos you choose to your library.',
    NSPhotoLibraryUsageDescription: 'Duvak uploads only the photos you pick to the studio.',
  },
  tr: {
    NSFaceIDUsageDescription: 'Duvak, şifrenizi yazmadan giriş yapabilmeniz için Face ID kullanır.',
    NSPhotoLibraryAddUsageDescription:
      'Duvak, seçtiğiniz düğün fotoğraflarını arşivinize kaydeder.',
    NSPhotoLibraryUsageDescription: 'Duvak, yalnızca seçtiğiniz fotoğrafları stüdyoya yükler.',
  },
};
