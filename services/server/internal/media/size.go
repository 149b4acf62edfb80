package media

import "math"

// size is a width and height in pixels.
type size struct{ width, height int }

func (s size) countPixels() int64 {
	return int64(s.width) * int64(s.height)
}

// orient returns the size after an EXIF orientation is applied.
func (s size) orient(orientation int) size {
	if orientation >= 5 && orientation <= 8 {
		return size{s.height, s.width}
	}
	return s
}

func (s size) limitLongEdge(limit int) size {
	return s.reduce(float64(limit) / float64(max(s.width, s.height)))
}

func (s size) limitShortEdge(limit int) size {
	return s.reduce(float64(limit) / float64(min(s.width, s.height)))
}

// reduce scales the size, without enlarging it or making an edge shorter than one pixel.
func (s size) reduce(scale float64) size {
	if scale >= 1 {
		return s
	}
	scaleEdge := func(length int) int { return max(1, int(math.Round(float64(length)*scale))) }
	return size{scaleEdge(s.width), scaleEdge(s.height)}
}
