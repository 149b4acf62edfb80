package seed

import (
	"context"
	"embed"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"duvak/server/internal/albums"
	"duvak/server/internal/store"
)

// guideFiles holds one directory per language. Each file is a note whose first line is its title.
//
//go:embed guide
var guideFiles embed.FS

// text is one phrase by language.
type text map[string]string

var demoAlbumOptions = []struct {
	name text
	// swatchHex is empty for a model.
	swatchHex string
}{
	{text{"en": "Linen, 30 × 30 cm", "tr": "Keten, 30 × 30 cm"}, ""},
	{text{"en": "Leather, 30 × 40 cm", "tr": "Deri, 30 × 40 cm"}, ""},
	{text{"en": "Velvet, 25 × 25 cm", "tr": "Kadife, 25 × 25 cm"}, ""},
	{text{"en": "Ivory", "tr": "Fildişi"}, "#f1e9da"},
	{text{"en": "Blush", "tr": "Pudra"}, "#e3bfbc"},
	{text{"en": "Forest", "tr": "Orman yeşili"}, "#2f4a3c"},
	{text{"en": "Navy", "tr": "Lacivert"}, "#1f3557"},
	{text{"en": "Burgundy", "tr": "Bordo"}, "#6d2435"},
	{text{"en": "Tan", "tr": "Taba"}, "#b5835a"},
}

func (s *seeder) seedAlbumOptions(ctx context.Context) error {
	s.optionIDByName = map[string]uuid.UUID{}
	for _, demo := range demoAlbumOptions {
		kind := store.AlbumColor
		if demo.swatchHex == "" {
			kind = store.AlbumModel
		}
		option, err := s.services.Albums.CreateOption(ctx, albums.OptionInput{
			Kind: kind, Name: demo.name[s.language], SwatchHex: demo.swatchHex, IsActive: true,
		})
		if err != nil {
			return err
		}
		s.optionIDByName[demo.name["en"]] = option.ID
	}
	return nil
}

func (s *seeder) seedGuideNotes(ctx context.Context) error {
	directory := "guide/" + s.language
	entries, err := guideFiles.ReadDir(directory)
	if err != nil {
		return fmt.Errorf("DEV_SEED_LANGUAGE=%s is not en or tr: %w", s.language, err)
	}
	for _, entry := range entries {
		content, err := guideFiles.ReadFile(directory + "/" + entry.Name())
		if err != nil {
			return err
		}
		heading, body, _ := strings.Cut(string(content), "\n")
		_, err = s.services.GuideNotes.CreateNote(ctx, store.GuideNoteDetails{
			Title: strings.TrimPrefix(heading, "# "), BodyMarkdown: strings.TrimSpace(body),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
