package seed

import (
	"bytes"
	"context"

	"duvak/server/internal/auth"
	"duvak/server/internal/shop"
	"duvak/server/internal/store"
)

const productImageWidth = 900

type demoOption struct {
	label      text
	priceMinor int
}

type demoProduct struct {
	kind        string
	name        text
	description text
	scenePath   string
	options     []demoOption
	isInactive  bool
}

// The indexes of demoProducts.
const (
	canvasIndex = iota
	printsIndex
	albumIndex
)

var demoProducts = []demoProduct{
	{
		kind: "canvas", name: text{"en": "Gallery canvas", "tr": "Kanvas tablo"}, scenePath: coverScenePath,
		description: text{
			"en": "Cotton canvas on a pine frame, ready to hang.",
			"tr": "Çam kasnağa gerilmiş pamuklu kanvas, asmaya hazır.",
		},
		options: []demoOption{newSizeOption("30 × 45", 450_00), newSizeOption("40 × 60", 690_00), newSizeOption("60 × 90", 1150_00)},
	},
	{
		kind: "print", name: text{"en": "Fine art prints", "tr": "Fine art baskı"}, scenePath: "scenes/04-bridal-bouquet.svg",
		description: text{
			"en": "Archival inks on matte cotton paper, with a white border.",
			"tr": "Mat pamuklu kâğıda, solmayan mürekkeple, beyaz kenarlı baskı.",
		},
		options: []demoOption{newSizeOption("13 × 18", 35_00), newSizeOption("20 × 30", 85_00), newSizeOption("30 × 45", 165_00)},
	},
	{
		kind: "album", name: text{"en": "Parents’ album", "tr": "Aile albümü"}, scenePath: "scenes/03-rings-on-silk.svg",
		description: text{
			"en": "A smaller copy of your album, bound in linen, with your photo on the cover.",
			"tr": "Albümünüzün aileleriniz için küçük bir kopyası; keten ciltli, kapağında fotoğrafınızla.",
		},
		options: []demoOption{
			{text{"en": "20 pages", "tr": "20 sayfa"}, 2400_00},
			{text{"en": "30 pages", "tr": "30 sayfa"}, 3100_00},
		},
	},
	{
		kind: "print", name: text{"en": "Thank-you cards", "tr": "Teşekkür kartları"}, scenePath: "scenes/14-wedding-cake.svg",
		description: text{"en": "Folded cards with envelopes.", "tr": "Zarflarıyla birlikte katlamalı kartlar."},
		options:     []demoOption{{text{"en": "Set of 25", "tr": "25’li set"}, 625_00}},
		isInactive:  true,
	},
}

func newSizeOption(size string, priceMinor int) demoOption {
	return demoOption{text{"en": size, "tr": size}, priceMinor}
}

func (s *seeder) seedProducts(ctx context.Context) error {
	for _, demo := range demoProducts {
		content, err := rasterizeScene(demo.scenePath, productImageWidth)
		if err != nil {
			return err
		}
		image, err := s.services.Shop.UploadImage(ctx, nil, demo.kind+".jpg", bytes.NewReader(content))
		if err != nil {
			return err
		}
		input := shop.ProductInput{ImageID: &image.ID, ProductDetails: store.ProductDetails{
			Kind: demo.kind, Name: demo.name[s.language], Description: demo.description[s.language], IsActive: !demo.isInactive,
		}}
		for _, option := range demo.options {
			input.Options = append(input.Options, store.ProductOption{Label: option.label[s.language], PriceMinor: option.priceMinor})
		}
		product, err := s.services.Shop.CreateProduct(ctx, auth.Identity{}, input, nil)
		if err != nil {
			return err
		}
		s.products = append(s.products, product)
	}
	return nil
}
