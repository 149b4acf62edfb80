package seed

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/songs"
	"duvak/server/internal/store"
)

const (
	designDaysAfterWedding = 12
	linkDaysAfterWedding   = 14
)

// daysAfterWeddingByStage dates each stage after the agreement.
var daysAfterWeddingByStage = map[store.Stage]int{
	store.StageShootScheduled:  5 - agreementDaysBeforeWedding,
	store.StageShot:            0,
	store.StageEditing:         3,
	store.StageSelection:       uploadDaysAfterWedding,
	store.StageAlbumProduction: 21,
	store.StageDelivered:       60,
}

var demoSongs = []songs.Input{
	{Title: "Senden Daha Güzel", Artist: "Duman", Link: "https://example.com/music/senden-daha-guzel"},
	{Title: "At Last", Artist: "Etta James"},
	{Title: "Aşkın Olayım", Artist: "Simge", Link: "https://example.com/music/askin-olayim"},
}

// demoDesign names its options in English.
type demoDesign struct {
	modelName string
	colorName string
	status    store.AlbumDesignStatus
}

type demoLink struct {
	kind  string
	label text
	// expiryDayOffset is the number of days from today to the last valid day.
	expiryDayOffset int
}

var (
	previewLink = demoLink{"photos", text{"en": "First previews", "tr": "İlk kareler"}, -3}
	clipLink    = demoLink{"clip", text{"en": "Highlight clip", "tr": "Düğün klibi"}, 2}
	photosLink  = demoLink{"photos", text{"en": "All photos, full resolution", "tr": "Tüm fotoğraflar, tam çözünürlük"}, 60}
	filmLink    = demoLink{"film", text{"en": "Wedding film", "tr": "Düğün filmi"}, 90}
)

// seedJourney adds the songs first, because the editing stage locks them.
func (s *seeder) seedJourney(ctx context.Context, coupleID uuid.UUID, weddingDate time.Time, demo demoCouple) error {
	for _, song := range demoSongs[:demo.songCount] {
		if _, err := s.services.Songs.CreateSong(ctx, coupleID, song); err != nil {
			return err
		}
	}
	for _, stage := range store.Stages[1 : slices.Index(store.Stages, demo.stage)+1] {
		s.clock.Set(weddingDate.AddDate(0, 0, daysAfterWeddingByStage[stage]))
		if _, err := s.services.Couples.SetStage(ctx, coupleID, stage, false); err != nil {
			return err
		}
	}

	s.clock.Set(weddingDate.AddDate(0, 0, linkDaysAfterWedding))
	for _, link := range demo.links {
		_, err := s.services.DeliveryLinks.CreateLink(ctx, coupleID, store.DeliveryLinkDetails{
			Kind:      link.kind,
			Label:     link.label[s.language],
			URL:       "https://example.com/deliveries/" + link.kind,
			ExpiresAt: new(s.now.AddDate(0, 0, link.expiryDayOffset)),
		}, true)
		if err != nil {
			return err
		}
	}
	if demo.design == nil {
		return nil
	}
	s.clock.Set(weddingDate.AddDate(0, 0, designDaysAfterWedding))
	return s.seedDesign(ctx, coupleID, strings.Join(demo.partnerNames, " & "), *demo.design)
}

func (s *seeder) seedDesign(ctx context.Context, coupleID uuid.UUID, coverText string, demo demoDesign) error {
	service := s.services.Albums
	design, err := service.SaveDesign(ctx, coupleID, store.AlbumChoices{
		ModelID:      s.optionIDByName[demo.modelName],
		CoverColorID: s.optionIDByName[demo.colorName],
		CoverText:    coverText,
	})
	if err != nil || demo.status == store.AlbumDesignDraft {
		return err
	}
	if _, err := service.SubmitDesign(ctx, coupleID); err != nil || demo.status == store.AlbumDesignSubmitted {
		return err
	}
	_, err = service.AcceptDesign(ctx, coupleID, design.Version)
	return err
}
