package store

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
)

// MaxSongsPerCouple is the limit that the constraint songs_at_most_three_per_couple holds.
const MaxSongsPerCouple = 3

// SongDetails holds the columns of songs that a couple enters.
type SongDetails struct {
	Title  string
	Artist string
	Link   *string
}

// Song is a row of songs. A couple's positions start at 1 and have no gaps.
type Song struct {
	SongDetails
	ID       uuid.UUID
	Position int
}

const songColumns = `id, title, artist, link, position`

// ListSongs returns a couple's songs in order.
func (q Queries) ListSongs(ctx context.Context, coupleID uuid.UUID) ([]Song, error) {
	songs, err := queryRows[Song](ctx, q.db,
		`SELECT `+songColumns+` FROM songs WHERE couple_id = $1 ORDER BY position`, coupleID)
	return songs, wrapError(err, "list songs: couple_id=%s", coupleID)
}

// InsertSong appends a song to those of a locked couple, or returns song_limit_reached.
func (tx *Tx) InsertSong(ctx context.Context, coupleID uuid.UUID, details SongDetails) (Song, error) {
	song, err := queryRow[Song](ctx, tx.db, `
		INSERT INTO songs (id, couple_id, title, artist, link, position)
		VALUES ($1, $2, $3, $4, $5, (SELECT count(*) + 1 FROM songs WHERE couple_id = $2))
		RETURNING `+songColumns,
		NewID(), coupleID, details.Title, details.Artist, details.Link)
	if ViolatesConstraint(err, "songs_at_most_three_per_couple") {
		return Song{}, apperror.NewConflict("song_limit_reached", "a couple has at most %d songs", MaxSongsPerCouple)
	}
	return song, wrapError(err, "insert song: couple_id=%s", coupleID)
}

// UpdateSong replaces the details of a locked couple's song.
func (tx *Tx) UpdateSong(ctx context.Context, coupleID, songID uuid.UUID, details SongDetails) (Song, error) {
	song, err := queryRow[Song](ctx, tx.db, `
		UPDATE songs SET title = $3, artist = $4, link = $5 WHERE couple_id = $1 AND id = $2
		RETURNING `+songColumns,
		coupleID, songID, details.Title, details.Artist, details.Link)
	return song, wrapError(err, "update song: song_id=%s", songID)
}

// DeleteSong deletes and returns a locked couple's song, and renumbers the songs after it.
func (tx *Tx) DeleteSong(ctx context.Context, coupleID, songID uuid.UUID) (Song, error) {
	song, err := queryRow[Song](ctx, tx.db, `
		WITH deleted AS (DELETE FROM songs WHERE couple_id = $1 AND id = $2 RETURNING `+songColumns+`),
		renumbered AS (
			UPDATE songs SET position = position - 1
			WHERE couple_id = $1 AND position > (SELECT position FROM deleted)
		)
		SELECT * FROM deleted`,
		coupleID, songID)
	return song, wrapError(err, "delete song: song_id=%s", songID)
}
