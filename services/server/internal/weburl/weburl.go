// Package weburl parses web links as people type or paste them.
package weburl

import (
	"cmp"
	"net/url"
	"regexp"
	"strings"

	"duvak/server/internal/apperror"
)

var (
	// Both patterns end at white space, invisible marks and the quotes that share text adds.
	linkWithScheme = regexp.MustCompile(`(?i)[a-z]+://[^\s\p{Z}\p{Cf}<>"“”]*`)
	// Within other text, a link without a scheme is recognized by the slash after its host.
	linkWithoutScheme = regexp.MustCompile(`[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?/[^\s\p{Z}\p{Cf}<>"“”]*`)
	dottedHostname    = regexp.MustCompile(`^([\p{L}\d_-]+\.)+[\p{L}\d-]+$`)
)

// ParseHTTPS returns the first link in input as an https URL. The link may lack its scheme and may
// be surrounded by text. The error, invalid_link or link_not_https, names field.
func ParseHTTPS(field, input string) (string, error) {
	link := cmp.Or(linkWithScheme.FindString(input), linkWithoutScheme.FindString(input), input)
	if link != input {
		link = strings.TrimRight(link, ".,;:!?)]'’")
	}
	if !strings.Contains(link, "://") {
		link = "https://" + link
	}

	parsed, err := url.Parse(link)
	if err == nil && parsed.Scheme != "https" {
		return "", apperror.NewInvalid(field, "link_not_https", "%s has scheme=%s; expected https", field, parsed.Scheme)
	}
	// User information is refused because it can disguise the host.
	if err != nil || parsed.User != nil || !dottedHostname.MatchString(parsed.Hostname()) {
		return "", apperror.NewInvalid(field, "invalid_link", "%s contains no web link", field)
	}
	parsed.Host = strings.ToLower(parsed.Host)
	return parsed.String(), nil
}
