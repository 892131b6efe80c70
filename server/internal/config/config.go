// Package config reads and validates the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting of the server. docs/deployment.md describes each variable.
type Config struct {
	// ListenHost is empty for all interfaces, and Port is 0 for any free port.
	ListenHost       string     `env:"LISTEN_HOST"`
	Port             int        `env:"PORT"                               envDefault:"8080"`
	LogLevel         slog.Level `env:"LOG_LEVEL"                          envDefault:"info"`
	DatabaseURL      string     `env:"DATABASE_URL,required,notEmpty"`
	DatabasePoolSize int        `env:"DATABASE_POOL_SIZE"                 envDefault:"16"`
	RedisURL         string     `env:"REDIS_URL,required,notEmpty"`
	// UserRequestsPerSecond limits each signed-in user on each instance.
	UserRequestsPerSecond int `env:"USER_REQUESTS_PER_SECOND" envDefault:"100"`
	// PublicURL is the origin that invite links point to, without a trailing slash.
	PublicURL       string `env:"PUBLIC_URL,required,notEmpty"`
	UploadDirectory string `env:"UPLOAD_DIRECTORY,required,notEmpty"`
	// TrustedProxies lists the CIDR prefixes whose X-Forwarded-For header is believed.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	SMTP           SMTP     `envPrefix:"SMTP_"`
	AppLinks       AppLinks
}

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// SMTP describes the relay that carries sign-in codes and notifications.
type SMTP struct {
	Host     string  `env:"HOST,required,notEmpty"`
	Port     int     `env:"PORT"                   envDefault:"587"`
	Username string  `env:"USERNAME"`
	Password string  `env:"PASSWORD"`
	From     string  `env:"FROM,required,notEmpty"`
	TLS      TLSMode `env:"TLS"                    envDefault:"starttls"`
}

// AppLinks identifies the published apps, for the association files and the invite page's store links.
// Every field is optional, because a server runs before the apps are in a store.
type AppLinks struct {
	IOSAppID                       string   `env:"IOS_APP_ID"`
	AndroidPackage                 string   `env:"ANDROID_PACKAGE"`
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppStoreURL                    string   `env:"APP_STORE_URL"`
	PlayStoreURL                   string   `env:"PLAY_STORE_URL"`
}

// Load reads the production settings. Its error names every variable that is missing or invalid.
func Load() (Config, error) {
	return parseEnvironment(env.Options{})
}

func parseEnvironment(options env.Options) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](options)
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	settings.TrustedProxies = trimEntries(settings.TrustedProxies)
	settings.AppLinks.AndroidCertificateFingerprints = trimEntries(settings.AppLinks.AndroidCertificateFingerprints)
	if err := errors.Join(settings.validate(), settings.SMTP.validate()); err != nil {
		return Config{}, fmt.Errorf("validate configuration: %w", err)
	}
	return settings, nil
}

func (c Config) validate() error {
	errs := []error{
		validatePort("PORT", c.Port),
		validateURL("DATABASE_URL", c.DatabaseURL, "postgres", "postgresql"),
		validateURL("REDIS_URL", c.RedisURL, "redis", "rediss"),
		validateURL("PUBLIC_URL", c.PublicURL, "https", "http"),
	}
	if c.DatabasePoolSize < 1 {
		errs = append(errs, fmt.Errorf("DATABASE_POOL_SIZE must be at least 1, not %d", c.DatabasePoolSize))
	}
	for _, prefix := range c.TrustedProxies {
		if _, err := netip.ParsePrefix(prefix); err != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES entry %q is not a CIDR prefix such as 10.0.0.0/8", prefix))
		}
	}
	return errors.Join(errs...)
}

func (s SMTP) validate() error {
	errs := []error{validatePort("SMTP_PORT", s.Port)}
	if _, err := mail.ParseAddress(s.From); err != nil {
		errs = append(errs, fmt.Errorf("SMTP_FROM %q is not an e-mail address", s.From))
	}
	if !slices.Contains([]TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, s.TLS) {
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, not %q", s.TLS))
	}
	if (s.Username == "") != (s.Password == "") {
		errs = append(errs, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	return errors.Join(errs...)
}

func validatePort(variable string, port int) error {
	if port < 0 || port > 65535 {
		return fmt.Errorf("%s must be between 0 and 65535, not %d", variable, port)
	}
	return nil
}

// validateURL leaves rawURL out of its error, because the URL may hold a password.
func validateURL(variable, rawURL string, schemes ...string) error {
	parsedURL, err := url.Parse(rawURL)
	if err != nil || !slices.Contains(schemes, parsedURL.Scheme) {
		return fmt.Errorf("%s must be a URL with the scheme %s", variable, strings.Join(schemes, " or "))
	}
	return nil
}

func trimEntries(entries []string) []string {
	var trimmedEntries []string
	for _, entry := range entries {
		if trimmedEntry := strings.TrimSpace(entry); trimmedEntry != "" {
			trimmedEntries = append(trimmedEntries, trimmedEntry)
		}
	}
	return trimmedEntries
}
