package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strings"

	"duvak/server/internal/config"
	"duvak/server/internal/gateway"
)

const (
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
	// androidChannelID is the notification channel that the app creates.
	androidChannelID = "default"
)

// unregisteredPattern matches what APNs and FCM report for the token of an uninstalled app. gorush
// passes on the reason of APNs and the message of FCM, and no error code.
var unregisteredPattern = regexp.MustCompile(`(?i)unregistered|not.?registered|ExpiredToken|requested entity was not found`)

// GorushSender is the Sender of a gorush instance that has core.sync enabled.
type GorushSender struct {
	Settings config.PushGateway
}

type gorushResponse struct {
	Success string
	// Counts is the number of tokens that gorush accepted.
	Counts int
	Logs   []struct{ Error string }
}

// Send implements Sender.
func (s GorushSender) Send(ctx context.Context, message Message) error {
	requestBody, err := s.encodeRequest(message)
	if err != nil {
		return fmt.Errorf("encode push: %w", err)
	}
	header := http.Header{"Content-Type": {"application/json"}}
	if s.Settings.Token != "" {
		header.Set("Authorization", "Bearer "+s.Settings.Token)
	}
	responseBody, err := gateway.Send(ctx, gateway.Request{
		Method:  http.MethodPost,
		URL:     strings.TrimSuffix(s.Settings.URL, "/") + "/api/push",
		Header:  header,
		Body:    string(requestBody),
		Timeout: s.Settings.Timeout,
	})
	if err != nil {
		return fmt.Errorf("push gateway: %w", err)
	}
	return checkResponse(responseBody, message)
}

// encodeRequest puts message.Data under the key "body", where expo-notifications reads it: as an
// object on iOS, and as JSON text on Android, because FCM data values are strings. The collapse id
// and the tag make a repeated push replace the first one on the phone.
func (s GorushSender) encodeRequest(message Message) ([]byte, error) {
	notification := map[string]any{
		"tokens": []string{message.Token}, "title": message.Title, "message": message.Body,
	}
	if message.Platform == PlatformIOS {
		notification["platform"] = gorushPlatformIOS
		notification["topic"] = s.Settings.IOSBundleID
		notification["sound"] = "default"
		notification["badge"] = message.Badge
		notification["collapse_id"] = message.Data.NotificationID
		notification["data"] = map[string]any{"body": message.Data}
	} else {
		encodedData, err := json.Marshal(message.Data)
		if err != nil {
			return nil, err
		}
		notification["platform"] = gorushPlatformAndroid
		notification["data"] = map[string]any{"body": string(encodedData)}
		notification["android"] = map[string]any{
			"priority":     "high",
			"notification": map[string]any{"channel_id": androidChannelID, "tag": message.Data.NotificationID},
		}
	}
	return json.Marshal(map[string]any{"notifications": []any{notification}})
}

// checkResponse reads the outcome from the logs, because gorush also answers a failure with 200.
func checkResponse(body []byte, message Message) error {
	var response gorushResponse
	if json.Unmarshal(body, &response) != nil || response.Success != "ok" {
		return errors.New("push gateway: response is not a gorush result; check PUSH_GATEWAY_URL")
	}
	for _, entry := range response.Logs {
		if unregisteredPattern.MatchString(entry.Error) {
			return ErrUnregistered
		}
		if entry.Error != "" {
			// An APNs transport error quotes a URL that ends with the token.
			return fmt.Errorf("push gateway: delivery failed: %s", strings.ReplaceAll(entry.Error, message.Token, "[token]"))
		}
	}
	if response.Counts == 0 {
		// gorush drops a push for a disabled platform without a log entry.
		return fmt.Errorf("push gateway: platform=%s is not enabled in gorush", message.Platform)
	}
	return nil
}
