package api

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
	"duvak/server/internal/threads"
)

func (s *Server) ListCoupleThreads(ctx context.Context, request openapi.ListCoupleThreadsRequestObject) (openapi.ListCoupleThreadsResponseObject, error) {
	page, err := s.Threads.ListCoupleThreads(ctx, request.CoupleID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListCoupleThreads200JSONResponse(toThreadPage(page)), nil
}

func (s *Server) ListInboxThreads(ctx context.Context, request openapi.ListInboxThreadsRequestObject) (openapi.ListInboxThreadsResponseObject, error) {
	status := store.ThreadStatus(getOrDefault(request.Params.Status, openapi.ThreadStatusOpen))
	page, err := s.Threads.ListInbox(ctx, status, toPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return openapi.ListInboxThreads200JSONResponse(toThreadPage(page)), nil
}

func (s *Server) CreateThread(ctx context.Context, request openapi.CreateThreadRequestObject) (openapi.CreateThreadResponseObject, error) {
	input := toMessageInput(request.Body.Text, request.Body.PhotoIds, request.Params.IdempotencyKey)
	detail, err := s.Threads.CreateThread(ctx, getIdentity(ctx), string(request.Body.Category), input)
	if err != nil {
		return nil, err
	}
	return openapi.CreateThread201JSONResponse(toThreadDetail(detail)), nil
}

func (s *Server) GetThread(ctx context.Context, request openapi.GetThreadRequestObject) (openapi.GetThreadResponseObject, error) {
	detail, err := s.Threads.GetThread(ctx, getIdentity(ctx).Scope, request.ThreadID)
	if err != nil {
		return nil, err
	}
	return openapi.GetThread200JSONResponse(toThreadDetail(detail)), nil
}

func (s *Server) CreateMessage(ctx context.Context, request openapi.CreateMessageRequestObject) (openapi.CreateMessageResponseObject, error) {
	input := toMessageInput(request.Body.Text, request.Body.PhotoIds, request.Params.IdempotencyKey)
	message, err := s.Threads.CreateMessage(ctx, getIdentity(ctx), request.ThreadID, input)
	if err != nil {
		return nil, err
	}
	return openapi.CreateMessage201JSONResponse(toMessage(message)), nil
}

func (s *Server) MarkThreadRead(ctx context.Context, request openapi.MarkThreadReadRequestObject) (openapi.MarkThreadReadResponseObject, error) {
	if err := s.Threads.MarkRead(ctx, getIdentity(ctx), request.ThreadID); err != nil {
		return nil, err
	}
	return openapi.MarkThreadRead204Response{}, nil
}

func (s *Server) CloseThread(ctx context.Context, request openapi.CloseThreadRequestObject) (openapi.CloseThreadResponseObject, error) {
	detail, err := s.Threads.CloseThread(ctx, request.ThreadID)
	if err != nil {
		return nil, err
	}
	return openapi.CloseThread200JSONResponse(toThreadDetail(detail)), nil
}

func toMessageInput(text string, photoIDs *[]uuid.UUID, idempotencyKey *string) threads.MessageInput {
	return threads.MessageInput{Text: text, PhotoIDs: getOrDefault(photoIDs, []uuid.UUID{}), IdempotencyKey: idempotencyKey}
}

func toThreadPage(page store.Page[store.Thread]) openapi.ThreadPage {
	return openapi.ThreadPage{Items: convertAll(page.Items, toThread), NextCursor: page.NextCursor}
}

func toThread(thread store.Thread) openapi.Thread {
	return openapi.Thread{
		ID:           thread.ID,
		CoupleID:     thread.CoupleID,
		PartnerNames: thread.PartnerNames,
		Category:     openapi.ThreadCategory(thread.Category),
		Status:       openapi.ThreadStatus(thread.Status),
		LastMessage: openapi.MessagePreview{
			AuthorRole: openapi.Role(thread.LastAuthorRole),
			Text:       thread.LastTextPreview,
			PhotoCount: thread.LastPhotoCount,
		},
		LastMessageAt:    thread.LastMessageAt,
		WaitingSince:     thread.WaitingSince,
		UnreadReplyCount: thread.UnreadReplyCount,
	}
}

func toThreadDetail(detail threads.Detail) openapi.ThreadDetail {
	thread := toThread(detail.Thread)
	return openapi.ThreadDetail{
		ID:               thread.ID,
		CoupleID:         thread.CoupleID,
		PartnerNames:     thread.PartnerNames,
		Category:         thread.Category,
		Status:           thread.Status,
		LastMessage:      thread.LastMessage,
		LastMessageAt:    thread.LastMessageAt,
		WaitingSince:     thread.WaitingSince,
		UnreadReplyCount: thread.UnreadReplyCount,
		Messages:         convertAll(detail.Messages, toMessage),
	}
}

func toMessage(message store.Message) openapi.Message {
	return openapi.Message{
		ID:             message.ID,
		ThreadID:       message.ThreadID,
		AuthorRole:     openapi.Role(message.AuthorRole),
		StaffName:      message.StaffName,
		Text:           message.Text,
		PhotoIds:       message.PhotoIDs,
		Photos:         convertAll(message.Photos, toMessagePhoto),
		SentAt:         message.SentAt,
		IdempotencyKey: message.IdempotencyKey,
	}
}

func toMessagePhoto(photo store.MessagePhoto) openapi.MessagePhoto {
	summary := toPhotoSummary(photo.PhotoSummary)
	return openapi.MessagePhoto{
		Filename: photo.Filename,
		ID:       summary.ID, Width: summary.Width, Height: summary.Height,
		Placeholder: summary.Placeholder, ThumbURL: summary.ThumbURL, PreviewURL: summary.PreviewURL,
	}
}
