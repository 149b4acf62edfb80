package sms

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"html"
	"net/http"
	"net/url"
	"strings"

	"duvak/server/internal/config"
	"duvak/server/internal/gateway"
)

type bodyFormat struct {
	contentType string
	escape      func(string) string
}

var bodyFormats = map[string]bodyFormat{
	"json": {"application/json", escapeJSON},
	"form": {"application/x-www-form-urlencoded", url.QueryEscape},
	// The five entities of html.EscapeString are also those of XML.
	"xml": {"application/xml; charset=utf-8", html.EscapeString},
}

// gatewaySender never retries: gateways do not deduplicate, and a request that timed out may have
// been delivered.
type gatewaySender struct {
	settings config.SMSGateway
	format   bodyFormat
	header   http.Header
}

// NewSender returns the sender of the gateway that settings describe, or UnconfiguredSender if
// they have no URL. An error names the invalid variable.
func NewSender(settings config.SMSGateway) (MessageSender, error) {
	if settings.URL == "" {
		return UnconfiguredSender{}, nil
	}
	format, isKnown := bodyFormats[settings.BodyFormat]
	if !isKnown {
		return nil, fmt.Errorf("SMS_GATEWAY_BODY_FORMAT=%q; expected json, form or xml", settings.BodyFormat)
	}
	if err := validateRequest(settings); err != nil {
		return nil, err
	}
	var valueByName map[string]string
	if json.Unmarshal([]byte(settings.Headers), &valueByName) != nil {
		return nil, errors.New("SMS_GATEWAY_HEADERS is not a JSON object with string values")
	}

	header := http.Header{}
	if settings.Body != "" {
		header.Set("Content-Type", format.contentType)
	}
	for name, value := range valueByName {
		header.Set(name, value)
	}
	return gatewaySender{settings: settings, format: format, header: header}, nil
}

func validateRequest(settings config.SMSGateway) error {
	templates := settings.URL + settings.Body
	switch {
	case settings.Method != http.MethodGet && settings.Method != http.MethodPost && settings.Method != http.MethodPut:
		return fmt.Errorf("SMS_GATEWAY_METHOD=%q; expected GET, POST or PUT", settings.Method)
	case !strings.Contains(templates, "{text}"):
		return errors.New("neither SMS_GATEWAY_URL nor SMS_GATEWAY_BODY contains {text}")
	case !strings.Contains(templates, "{phone}") && !strings.Contains(templates, "{phone_digits}"):
		return errors.New("neither SMS_GATEWAY_URL nor SMS_GATEWAY_BODY contains {phone} or {phone_digits}")
	case settings.BodyFormat == "json" && settings.Body != "" &&
		!json.Valid([]byte(fillTemplate(settings.Body, "+1", "text", escapeJSON))):
		return errors.New("SMS_GATEWAY_BODY is not valid JSON; quote its placeholders or set SMS_GATEWAY_BODY_FORMAT")
	}
	return nil
}

// Send implements MessageSender.
func (s gatewaySender) Send(ctx context.Context, phoneE164, text string) error {
	responseBody, err := gateway.Send(ctx, gateway.Request{
		Method:  s.settings.Method,
		URL:     fillTemplate(s.settings.URL, phoneE164, text, escapeURL),
		Header:  s.header.Clone(),
		Body:    fillTemplate(s.settings.Body, phoneE164, text, s.format.escape),
		Timeout: s.settings.Timeout,
	})
	if err != nil {
		return fmt.Errorf("SMS gateway: %w", err)
	}
	if s.settings.SuccessPattern != nil && !s.settings.SuccessPattern.Match(responseBody) {
		// The response is not quoted, because a gateway can echo the text.
		return errors.New("SMS gateway: response does not match SMS_GATEWAY_SUCCESS_PATTERN")
	}
	return nil
}

func fillTemplate(template, phoneE164, text string, escape func(string) string) string {
	return strings.NewReplacer(
		"{phone}", escape(phoneE164),
		"{phone_digits}", strings.TrimPrefix(phoneE164, "+"),
		"{text}", escape(text),
	).Replace(template)
}

// escapeURL is valid in a path and in a query: "+" means a space only in a query.
func escapeURL(value string) string {
	return strings.ReplaceAll(url.QueryEscape(value), "+", "%20")
}

// escapeJSON returns the content of a JSON string, without its quotes.
func escapeJSON(value string) string {
	encoded, _ := json.Marshal(value) // Encoding a string cannot fail.
	return string(encoded[1 : len(encoded)-1])
}
