// Package songs implements the music that couples choose for their clips.
package songs

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/store"
	"duvak/server/internal/weburl"
)

// Service manages songs.
type Service struct {
	Store *store.Store
}

// Input holds the fields of a song that a couple enters.
type Input struct {
	Title  string
	Artist string
	// Link is as pasted, or empty for none.
	Link string
}

// List is a couple's songs and whether they can still be changed.
type List struct {
	Songs    []store.Song
	IsLocked bool
}

// ListSongs returns a couple's songs in order.
func (s *Service) ListSongs(ctx context.Context, coupleID uuid.UUID) (List, error) {
	couple, err := s.Store.GetCouple(ctx, coupleID)
	if err != nil {
		return List{}, err
	}
	items, err := s.Store.ListSongs(ctx, coupleID)
	return List{Songs: items, IsLocked: isLocked(couple)}, err
}

// CreateSong appends a song to the couple's list.
func (s *Service) CreateSong(ctx context.Context, coupleID uuid.UUID, input Input) (store.Song, error) {
	details, err := parseInput(input)
	if err != nil {
		return store.Song{}, err
	}
	return s.changeSongs(ctx, coupleID, func(tx *store.Tx) (store.Song, error) {
		return tx.InsertSong(ctx, coupleID, details)
	})
}

// UpdateSong replaces the details of one of the couple's songs.
func (s *Service) UpdateSong(ctx context.Context, coupleID, songID uuid.UUID, input Input) (store.Song, error) {
	details, err := parseInput(input)
	if err != nil {
		return store.Song{}, err
	}
	return s.changeSongs(ctx, coupleID, func(tx *store.Tx) (store.Song, error) {
		return tx.UpdateSong(ctx, coupleID, songID, details)
	})
}

// DeleteSong deletes one of the couple's songs.
func (s *Service) DeleteSong(ctx context.Context, coupleID, songID uuid.UUID) error {
	_, err := s.changeSongs(ctx, coupleID, func(tx *store.Tx) (store.Song, error) {
		return tx.DeleteSong(ctx, coupleID, songID)
	})
	return err
}

// changeSongs runs change under the couple's lock, or returns songs_locked.
func (s *Service) changeSongs(ctx context.Context, coupleID uuid.UUID, change func(*store.Tx) (store.Song, error)) (store.Song, error) {
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, couple store.Couple) (store.Song, error) {
		if isLocked(couple) {
			return store.Song{}, apperror.NewConflict("songs_locked", "songs cannot change at stage=%s", couple.Stage)
		}
		if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeSongs); err != nil {
			return store.Song{}, err
		}
		return change(tx)
	})
}

func isLocked(couple store.Couple) bool {
	return !couple.Stage.IsBefore(store.StageEditing)
}

func parseInput(input Input) (store.SongDetails, error) {
	details := store.SongDetails{Title: input.Title, Artist: input.Artist}
	if input.Link == "" {
		return details, nil
	}
	link, err := weburl.ParseHTTPS("link", input.Link)
	details.Link = &link
	return details, err
}
