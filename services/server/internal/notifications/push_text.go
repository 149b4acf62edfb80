package notifications

import (
	"strings"

	"duvak/server/internal/store"
)

type pushText struct{ title, body string }

// pushTexts maps a type and a language to its text. {names} stands for the couple's names. A push
// is shown on a locked phone, so it holds nothing that a user wrote in a message.
var pushTexts = map[store.NotificationType]map[string]pushText{
	store.NotificationAlbumDesignReviewed: {
		"en": {"Your album design was reviewed", "See the studio’s decision."},
		"tr": {"Albüm tasarımınız incelendi", "Stüdyonun kararını görmek için dokunun."},
	},
	store.NotificationAlbumDesignSubmitted: {
		"en": {"New album design", "{names} sent their album design."},
		"tr": {"Yeni albüm tasarımı", "{names} albüm tasarımını gönderdi."},
	},
	store.NotificationLinksOpen: {
		"en": {"Your link is ready", "A new download is waiting in Deliveries."},
		"tr": {"Bağlantınız hazır", "Yeni teslimatınızı şimdi indirebilirsiniz."},
	},
	store.NotificationOrderPlaced: {
		"en": {"New order", "{names} placed an order."},
		"tr": {"Yeni sipariş", "{names} sipariş verdi."},
	},
	store.NotificationOrderStatus: {
		"en": {"Your order was updated", "See its new status in My orders."},
		"tr": {"Siparişiniz güncellendi", "Siparişinizin yeni durumunu görmek için dokunun."},
	},
	store.NotificationPhotosReady: {
		"en": {"Your photos are ready", "New photos are waiting in your gallery."},
		"tr": {"Fotoğraflarınız hazır", "Yeni fotoğraflar galerinizde sizi bekliyor."},
	},
	store.NotificationRequestReceived: {
		"en": {"New message", "{names} wrote to the studio."},
		"tr": {"Yeni mesaj", "{names} stüdyoya yazdı."},
	},
	store.NotificationRequestReply: {
		"en": {"The studio replied", "There is a new reply to your request."},
		"tr": {"Stüdyo yanıt verdi", "Talebinize yeni bir yanıt geldi."},
	},
	store.NotificationSelectionReopened: {
		"en": {"Your selection is open again", "You can change your favourites and send them again."},
		"tr": {"Seçiminiz yeniden açıldı", "Favorilerinizi değiştirip yeniden gönderebilirsiniz."},
	},
	store.NotificationSelectionSubmitted: {
		"en": {"New selection", "{names} sent their favourites."},
		"tr": {"Yeni seçim", "{names} favorilerini gönderdi."},
	},
	store.NotificationStageChanged: {
		"en": {"Your timeline was updated", "See which stage your photos and film have reached."},
		"tr": {"Süreciniz güncellendi", "Fotoğraflarınızın ve filminizin hangi aşamada olduğunu görün."},
	},
}

func formatPushText(notification store.Notification, language string) pushText {
	text := pushTexts[notification.Type][language]
	text.body = strings.ReplaceAll(text.body, "{names}", strings.Join(notification.PartnerNames, " & "))
	return text
}
