package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/songs"
	"duvak/server/internal/store"
)

func (s *Server) ListSongs(ctx context.Context, request openapi.ListSongsRequestObject) (openapi.ListSongsResponseObject, error) {
	list, err := s.Songs.ListSongs(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	return openapi.ListSongs200JSONResponse{
		Items:     convertAll(list.Songs, toSong),
		IsLocked:  list.IsLocked,
		SongLimit: store.MaxSongsPerCouple,
	}, nil
}

func (s *Server) CreateSong(ctx context.Context, request openapi.CreateSongRequestObject) (openapi.CreateSongResponseObject, error) {
	song, err := s.Songs.CreateSong(ctx, request.CoupleID, toSongInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateSong201JSONResponse(toSong(song)), nil
}

func (s *Server) UpdateSong(ctx context.Context, request openapi.UpdateSongRequestObject) (openapi.UpdateSongResponseObject, error) {
	song, err := s.Songs.UpdateSong(ctx, *getIdentity(ctx).Scope.CoupleID, request.SongID, toSongInput(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateSong200JSONResponse(toSong(song)), nil
}

func (s *Server) DeleteSong(ctx context.Context, request openapi.DeleteSongRequestObject) (openapi.DeleteSongResponseObject, error) {
	if err := s.Songs.DeleteSong(ctx, *getIdentity(ctx).Scope.CoupleID, request.SongID); err != nil {
		return nil, err
	}
	return openapi.DeleteSong204Response{}, nil
}

func toSongInput(body *openapi.SongInput) songs.Input {
	return songs.Input{Title: body.Title, Artist: body.Artist, Link: getOrDefault(body.Link, "")}
}

func toSong(song store.Song) openapi.Song {
	return openapi.Song{ID: song.ID, Title: song.Title, Artist: song.Artist, Link: song.Link, Order: song.Position}
}
