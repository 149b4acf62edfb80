package seed

import (
	"context"

	"duvak/server/internal/auth"
	"duvak/server/internal/couples"
	"duvak/server/internal/photos"
	"duvak/server/internal/store"
)

const agreementDaysBeforeWedding = 240

type demoCouple struct {
	partnerNames []string
	phone        string
	// weddingDayOffset is the number of days from today to the wedding.
	weddingDayOffset int
	favouriteLimit   int
	// gallery is nil for a couple without photos.
	gallery   *demoGallery
	stage     store.Stage
	songCount int
	// design is nil for a couple without an album design.
	design   *demoDesign
	links    []demoLink
	threads  []demoThread
	shopping demoShopping
}

var demoCouples = []demoCouple{
	{
		partnerNames: []string{"Elif", "Mert"}, phone: "0555 000 00 01", weddingDayOffset: -24, favouriteLimit: 20,
		stage: store.StageSelection, songCount: 3, links: []demoLink{previewLink, clipLink, photosLink},
		threads: []demoThread{previewsThread, coverThread, retouchThread}, shopping: elifShopping,
		design:  &demoDesign{"Linen, 30 × 30 cm", "Forest", store.AlbumDesignDraft},
		gallery: &demoGallery{maxPhotoCount: photos.MaxPhotosPerCouple, favouriteInterval: 3, maxFavouriteCount: 12},
	},
	{
		partnerNames: []string{"Işıl", "Can"}, phone: "0555 000 00 02", weddingDayOffset: -58, favouriteLimit: 12,
		stage: store.StageAlbumProduction, songCount: 2, threads: []demoThread{firstPageThread}, shopping: isilShopping,
		design: &demoDesign{"Velvet, 25 × 25 cm", "Burgundy", store.AlbumDesignSubmitted},
		gallery: &demoGallery{
			startFraction: 0.35, maxPhotoCount: 16, favouriteInterval: 2, maxFavouriteCount: 12, isSubmitted: true,
		},
	},
	{
		partnerNames: []string{"Zeynep", "Emre"}, phone: "0555 000 00 03", weddingDayOffset: -10, favouriteLimit: 80,
		stage: store.StageEditing, songCount: 2, threads: []demoThread{filmThread},
		gallery: &demoGallery{startFraction: 0.65, maxPhotoCount: 6},
	},
	{
		partnerNames: []string{"Defne", "Kerem"}, phone: "0555 000 00 04", weddingDayOffset: 152, favouriteLimit: 80,
		stage: store.StageShootScheduled, songCount: 1,
	},
	{
		partnerNames: []string{"Selin", "Arda"}, phone: "0555 000 00 05", weddingDayOffset: 236, favouriteLimit: 80,
		stage: store.StageAgreement,
	},
	{
		partnerNames: []string{"Ece", "Burak"}, phone: "0555 000 00 06", weddingDayOffset: -2, favouriteLimit: 80,
		stage: store.StageShot,
	},
	{
		partnerNames: []string{"Nazlı", "Ozan"}, phone: "0555 000 00 07", weddingDayOffset: -96, favouriteLimit: 80,
		stage: store.StageDelivered, songCount: 3, links: []demoLink{photosLink, filmLink}, shopping: nazliShopping,
		design: &demoDesign{"Leather, 30 × 40 cm", "Tan", store.AlbumDesignAccepted},
		gallery: &demoGallery{
			startFraction: 0.8, maxPhotoCount: 4, favouriteInterval: 1, maxFavouriteCount: 3, isSubmitted: true,
		},
	},
}

func (s *seeder) seedCouple(ctx context.Context, demo demoCouple) error {
	weddingDate := s.now.AddDate(0, 0, demo.weddingDayOffset)
	s.clock.Set(weddingDate.AddDate(0, 0, -agreementDaysBeforeWedding))

	credentials, err := s.services.Couples.CreateCouple(ctx, couples.Input{
		PartnerNames:   demo.partnerNames,
		Phone:          demo.phone,
		WeddingDate:    weddingDate,
		FavouriteLimit: demo.favouriteLimit,
	})
	if err != nil {
		return err
	}
	err = s.store.RunInTransaction(ctx, func(tx *store.Tx) error {
		account, err := tx.GetAccountByCouple(ctx, credentials.Couple.ID)
		if err != nil {
			return err
		}
		return s.services.Auth.ResetPassword(ctx, tx, account, s.password)
	})
	if err != nil {
		return err
	}
	if err := s.seedJourney(ctx, credentials.Couple.ID, weddingDate, demo); err != nil {
		return err
	}
	if demo.gallery != nil {
		if err := s.seedGallery(ctx, credentials.Couple.ID, weddingDate, *demo.gallery); err != nil {
			return err
		}
	}
	account, err := s.store.GetAccountByCouple(ctx, credentials.Couple.ID)
	if err != nil {
		return err
	}
	identity := auth.Identity{AccountID: account.ID, Role: store.RoleCouple, Scope: store.Scope{CoupleID: &credentials.Couple.ID}}
	if err := s.seedShopping(ctx, identity, demo.shopping); err != nil {
		return err
	}
	return s.seedConversations(ctx, identity, demo.threads)
}
