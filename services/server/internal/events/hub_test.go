package events

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/auth"
	"duvak/server/internal/store"
)

func TestSlowSubscriberIsDroppedAndDelaysNobody(t *testing.T) {
	t.Parallel()
	hub := NewHub(nil, slog.New(slog.DiscardHandler))
	hub.startListening()
	slow, err := hub.Subscribe(t.Context(), auth.Identity{Role: store.RoleStaff})
	require.NoError(t, err)
	fast, err := hub.Subscribe(t.Context(), auth.Identity{Role: store.RoleStaff})
	require.NoError(t, err)

	for range 2 * queueCapacity {
		hub.dispatchEvent(Event{Type: TypeSongs})
		require.Equal(t, TypeSongs, (<-fast.Events).Type)
	}

	assert.ErrorIs(t, context.Cause(slow.Context), errQueueFull)
	assert.NoError(t, fast.Context.Err())
}

func TestSubscriptionIsRefusedWhileTheHubIsNotListening(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := NewHub(nil, slog.New(slog.DiscardHandler)).Subscribe(ctx, auth.Identity{})

	assert.ErrorIs(t, err, errNotListening)
}
