package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/auth"
	"duvak/server/internal/store"
	"duvak/server/internal/threads"
)

// readNotificationAge is the age from which a seeded notification is read.
const readNotificationAge = 3 * 24 * time.Hour

// demoThread is a conversation whose messages alternate between the couple and staff.
type demoThread struct {
	category string
	// The first message is sent hoursAgo hours ago, and each further one an hour later.
	hoursAgo int
	// photoCount is the number of the couple's photos on the first message.
	photoCount int
	messages   []text
	isUnread   bool
	isClosed   bool
}

var (
	retouchThread = demoThread{category: "retouch", hoursAgo: 5, photoCount: 2, isUnread: true, messages: []text{
		{
			"en": "We love these two! Could you brighten our faces a little? We’d like both in the album.",
			"tr": "Bu iki kareye bayıldık! Yüzlerimizi biraz aydınlatabilir misiniz? İkisini de albümde istiyoruz.",
		},
		{
			"en": "Of course. We’ll keep it natural, and the new versions will be in your gallery within two days.",
			"tr": "Elbette. Doğallığını bozmadan düzenleyeceğiz; yeni hâlleri iki gün içinde galerinizde olur.",
		},
	}}
	coverThread = demoThread{category: "album_cover", hoursAgo: 27, messages: []text{
		{
			"en": "Can the wedding date go under our names on the cover?",
			"tr": "Kapakta isimlerimizin altına düğün tarihini de ekleyebilir miyiz?",
		},
		{
			"en": "Yes, in gold foil or embossed without colour. Which do you prefer?",
			"tr": "Tabii, altın varak ya da renksiz kabartma yapabiliriz. Hangisini tercih edersiniz?",
		},
		{
			"en": "Gold, please. Could we see a sample before it goes to print?",
			"tr": "Altın varak olsun. Baskıdan önce bir örnek görebilir miyiz?",
		},
	}}
	previewsThread = demoThread{category: "delivery", hoursAgo: 9 * 24, isClosed: true, messages: []text{
		{
			"en": "May we share the download link with our families?",
			"tr": "İndirme bağlantısını ailelerimizle paylaşabilir miyiz?",
		},
		{
			"en": "Please do! Anyone with the link can download until its expiry date.",
			"tr": "Elbette! Bağlantıya sahip olan herkes son gününe kadar indirebilir.",
		},
		{"en": "Wonderful, thank you!", "tr": "Harika, çok teşekkürler!"},
	}}
	firstPageThread = demoThread{category: "retouch", hoursAgo: 50, photoCount: 1, messages: []text{{
		"en": "We’d like this one on the album’s first page. Could you make the colours a little warmer?",
		"tr": "Bu kareyi albümün ilk sayfasında istiyoruz. Renkleri biraz daha sıcak yapabilir misiniz?",
	}}}
	filmThread = demoThread{category: "delivery", hoursAgo: 2, messages: []text{{
		"en": "Our relatives fly home at the end of the month. Could the clip be ready before then?",
		"tr": "Akrabalarımız ay sonunda yurt dışına dönüyor. Klip o zamana kadar hazır olur mu?",
	}}}
)

// seedConversations adds a couple's threads, and then marks its old notifications as read.
func (s *seeder) seedConversations(ctx context.Context, couple auth.Identity, demos []demoThread) error {
	for _, demo := range demos {
		if err := s.seedThread(ctx, couple, demo); err != nil {
			return err
		}
	}
	_, err := s.store.Pool.Exec(ctx, `UPDATE notifications SET is_read = true WHERE couple_id = $1 AND sent_at < $2`,
		couple.Scope.CoupleID, s.now.Add(-readNotificationAge))
	return err
}

func (s *seeder) seedThread(ctx context.Context, couple auth.Identity, demo demoThread) error {
	photoIDs, err := s.listFirstPhotoIDs(ctx, *couple.Scope.CoupleID, demo.photoCount)
	if err != nil {
		return err
	}
	service := s.services.Threads
	s.clock.Set(s.now.Add(-time.Duration(demo.hoursAgo) * time.Hour))
	thread, err := service.CreateThread(ctx, couple, demo.category,
		threads.MessageInput{Text: demo.messages[0][s.language], PhotoIDs: photoIDs})
	if err != nil {
		return err
	}

	authors := []auth.Identity{{Role: store.RoleStaff, StaffName: new(staffName)}, couple}
	for index, message := range demo.messages[1:] {
		s.clock.Advance(time.Hour)
		input := threads.MessageInput{Text: message[s.language]}
		if _, err := service.CreateMessage(ctx, authors[index%len(authors)], thread.ID, input); err != nil {
			return err
		}
	}
	if demo.isClosed {
		if _, err := service.CloseThread(ctx, thread.ID); err != nil {
			return err
		}
	}
	if demo.isUnread {
		return nil
	}
	return service.MarkRead(ctx, couple, thread.ID)
}

func (s *seeder) listFirstPhotoIDs(ctx context.Context, coupleID uuid.UUID, photoCount int) (photoIDs []uuid.UUID, err error) {
	if photoCount == 0 {
		return nil, nil
	}
	page, err := s.store.ListPhotos(ctx, store.PhotoFilter{CoupleID: coupleID}, store.PageRequest{Limit: photoCount})
	for _, photo := range page.Items {
		photoIDs = append(photoIDs, photo.ID)
	}
	return photoIDs, err
}
