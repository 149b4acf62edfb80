// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"time"
	_ "time/tzdata" // STUDIO_TIME_ZONE must resolve on hosts without a zone database.

	"github.com/caarlos0/env/v11"

	"duvak/server/internal/phone"
)

const minJWTSecretBytes = 32

// Database is the only setting that the migrate and staff commands need.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Studio describes the one studio that an installation serves.
type Studio struct {
	Name      string `env:"STUDIO_NAME,notEmpty"`
	PhoneE164 string `env:"STUDIO_PHONE,notEmpty"`
	// TimeZone defines "today", and the zone of capture times that have no offset.
	TimeZone *time.Location `env:"STUDIO_TIME_ZONE" envDefault:"Europe/Istanbul"`
	// Language is the language of SMS text: "tr" or "en".
	Language string `env:"STUDIO_LANGUAGE" envDefault:"tr"`
}

// Config holds every setting of the serve command.
type Config struct {
	Database    Database
	Studio      Studio
	PushGateway PushGateway
	SMSGateway  SMSGateway
	MediaDir    string `env:"MEDIA_DIR,notEmpty"`
	JWTSecret   string `env:"JWT_SECRET,notEmpty"`
	ListenAddr  string `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
}

// Load parses environment. The error names every missing variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}

	problems := []error{
		config.PushGateway.validate(),
		validateGateway("SMS_GATEWAY", config.SMSGateway.URL, config.SMSGateway.Timeout),
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		problems = append(problems, fmt.Errorf("JWT_SECRET has %d bytes; the minimum is %d",
			len(config.JWTSecret), minJWTSecretBytes))
	}
	if language := config.Studio.Language; language != "tr" && language != "en" {
		problems = append(problems, fmt.Errorf("STUDIO_LANGUAGE=%q; expected tr or en", language))
	}
	if config.Studio.PhoneE164, err = phone.ParseE164(config.Studio.PhoneE164); err != nil {
		problems = append(problems, fmt.Errorf("STUDIO_PHONE: %w", err))
	}
	return config, errors.Join(problems...)
}

// LoadDatabase parses only DATABASE_URL from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}
