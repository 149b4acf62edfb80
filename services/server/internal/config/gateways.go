package config

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"time"
)

// PushGateway describes a gorush instance. Without a URL, notifications are in-app only.
type PushGateway struct {
	URL string `env:"PUSH_GATEWAY_URL"`
	// Token is the bearer token of a proxy in front of gorush, if there is one.
	Token       string        `env:"PUSH_GATEWAY_TOKEN"`
	IOSBundleID string        `env:"PUSH_GATEWAY_IOS_BUNDLE_ID"`
	Timeout     time.Duration `env:"PUSH_GATEWAY_TIMEOUT" envDefault:"15s"`
}

// SMSGateway describes the HTTP request that sends one SMS. Without a URL, every send fails.
type SMSGateway struct {
	// URL and Body can hold the placeholders {phone}, {phone_digits} and {text}.
	URL    string `env:"SMS_GATEWAY_URL"`
	Body   string `env:"SMS_GATEWAY_BODY"`
	Method string `env:"SMS_GATEWAY_METHOD" envDefault:"POST"`
	// BodyFormat selects the Content-Type and the escaping in Body: "json", "form" or "xml".
	BodyFormat string `env:"SMS_GATEWAY_BODY_FORMAT" envDefault:"json"`
	// Headers is a JSON object of header names and values.
	Headers string `env:"SMS_GATEWAY_HEADERS" envDefault:"{}"`
	// SuccessPattern, if set, must match the body of a 2xx response.
	SuccessPattern *regexp.Regexp `env:"SMS_GATEWAY_SUCCESS_PATTERN"`
	Timeout        time.Duration  `env:"SMS_GATEWAY_TIMEOUT" envDefault:"10s"`
}

func (gateway PushGateway) validate() error {
	if gateway.URL != "" && gateway.IOSBundleID == "" {
		return errors.New("PUSH_GATEWAY_IOS_BUNDLE_ID is required with PUSH_GATEWAY_URL")
	}
	return validateGateway("PUSH_GATEWAY", gateway.URL, gateway.Timeout)
}

// validateGateway does not quote rawURL, which can hold a secret.
func validateGateway(prefix, rawURL string, timeout time.Duration) error {
	if rawURL == "" {
		return nil
	}
	parsedURL, err := url.Parse(rawURL)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "http" && parsedURL.Scheme != "https") {
		return fmt.Errorf("%s_URL is not an http or https URL", prefix)
	}
	if timeout <= 0 {
		return fmt.Errorf("%s_TIMEOUT=%s; expected a positive duration", prefix, timeout)
	}
	return nil
}
