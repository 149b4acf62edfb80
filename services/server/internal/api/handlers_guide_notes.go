package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) ListGuideNotes(ctx context.Context, _ openapi.ListGuideNotesRequestObject) (openapi.ListGuideNotesResponseObject, error) {
	notes, err := s.GuideNotes.ListNotes(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListGuideNotes200JSONResponse{Items: convertAll(notes, toGuideNote)}, nil
}

func (s *Server) CreateGuideNote(ctx context.Context, request openapi.CreateGuideNoteRequestObject) (openapi.CreateGuideNoteResponseObject, error) {
	note, err := s.GuideNotes.CreateNote(ctx, toNoteDetails(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.CreateGuideNote201JSONResponse(toGuideNote(note)), nil
}

func (s *Server) UpdateGuideNote(ctx context.Context, request openapi.UpdateGuideNoteRequestObject) (openapi.UpdateGuideNoteResponseObject, error) {
	note, err := s.GuideNotes.UpdateNote(ctx, request.NoteID, toNoteDetails(request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateGuideNote200JSONResponse(toGuideNote(note)), nil
}

func (s *Server) DeleteGuideNote(ctx context.Context, request openapi.DeleteGuideNoteRequestObject) (openapi.DeleteGuideNoteResponseObject, error) {
	if err := s.GuideNotes.DeleteNote(ctx, request.NoteID); err != nil {
		return nil, err
	}
	return openapi.DeleteGuideNote204Response{}, nil
}

func (s *Server) ReorderGuideNotes(ctx context.Context, request openapi.ReorderGuideNotesRequestObject) (openapi.ReorderGuideNotesResponseObject, error) {
	notes, err := s.GuideNotes.ReorderNotes(ctx, request.Body.NoteIds)
	if err != nil {
		return nil, err
	}
	return openapi.ReorderGuideNotes200JSONResponse{Items: convertAll(notes, toGuideNote)}, nil
}

func toNoteDetails(body *openapi.GuideNoteInput) store.GuideNoteDetails {
	return store.GuideNoteDetails{Title: body.Title, BodyMarkdown: body.BodyMarkdown}
}

func toGuideNote(note store.GuideNote) openapi.GuideNote {
	return openapi.GuideNote{ID: note.ID, Title: note.Title, BodyMarkdown: note.BodyMarkdown, Order: note.Position}
}
