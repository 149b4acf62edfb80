package notifications

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/api"
	"duvak/server/internal/store"
)

func TestEveryNotificationTypeHasPushTextInEveryLanguage(t *testing.T) {
	t.Parallel()
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	schemas := document.Components.Schemas

	for _, notificationType := range schemas["NotificationType"].Value.Enum {
		for _, language := range schemas["DeviceInput"].Value.Properties["language"].Value.Enum {
			notification := store.Notification{Type: store.NotificationType(notificationType.(string))}

			text := formatPushText(notification, language.(string))

			assert.NotEmpty(t, text.title, "type=%s, language=%s", notificationType, language)
			assert.NotEmpty(t, text.body, "type=%s, language=%s", notificationType, language)
		}
	}
}
