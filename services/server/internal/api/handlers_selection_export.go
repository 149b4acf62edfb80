package api

import (
	"context"
	"net/http"

	"duvak/server/internal/api/openapi"
)

func (s *Server) ExportSelection(ctx context.Context, request openapi.ExportSelectionRequestObject) (openapi.ExportSelectionResponseObject, error) {
	export, err := s.Photos.ExportSelection(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	if request.Params.Format == openapi.ExportSelectionParamsFormatLightroom {
		return exportResponse{mediaType: "text/plain", content: []byte(export.FormatLine())}, nil
	}
	language := getOrDefault(request.Params.Language, openapi.ExportSelectionParamsLanguage(s.Studio.Language))
	content, err := export.FormatCSV(string(language), s.Studio.TimeZone)
	return exportResponse{mediaType: "text/csv", content: content}, err
}

func (s *Server) GetSelectionExport(ctx context.Context, request openapi.GetSelectionExportRequestObject) (openapi.GetSelectionExportResponseObject, error) {
	export, err := s.Photos.ExportSelection(ctx, request.CoupleID)
	if err != nil {
		return nil, err
	}
	warnings := []openapi.ExportWarning{}
	for _, entry := range export {
		if entry.Warning != nil {
			warnings = append(warnings, openapi.ExportWarning{
				PhotoID:       entry.ID,
				Filename:      entry.Filename,
				Reason:        openapi.ExportWarningReason(entry.Warning.Reason),
				OtherFilename: omitZero(entry.Warning.OtherFilename),
			})
		}
	}
	return openapi.GetSelectionExport200JSONResponse{Line: export.FormatLine(), PhotoCount: len(export), Warnings: warnings}, nil
}

// exportResponse replaces the generated responses, which declare no charset.
type exportResponse struct {
	mediaType string
	content   []byte
}

func (r exportResponse) VisitExportSelectionResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", r.mediaType+"; charset=utf-8")
	_, err := w.Write(r.content)
	return err
}
