package serverprocess

import (
	"fmt"
	"maps"
	"net"
	"net/url"
	"strconv"

	"github.com/jackc/pgx/v5/pgconn"

	"sideout/internal/config"
)

// GetDatabaseAddress returns where databaseURL's server listens, as net.Dial takes it.
func GetDatabaseAddress(databaseURL string) (network, address string, err error) {
	settings, err := pgconn.ParseConfig(databaseURL)
	if err != nil {
		return "", "", fmt.Errorf("parse the database URL: %w", err)
	}
	network, address = pgconn.NetworkAddress(settings.Host, settings.Port)
	return network, address, nil
}

// RouteDatabaseURL returns a URL that reaches databaseURL's database through the proxy at proxyAddress, without TLS.
func RouteDatabaseURL(databaseURL, proxyAddress string) (string, error) {
	host, port, err := net.SplitHostPort(proxyAddress)
	if err != nil {
		return "", err
	}
	return expandDatabaseURL(databaseURL, url.Values{"host": {host}, "port": {port}, "sslmode": {"disable"}})
}

// expandDatabaseURL writes out what databaseURL leaves to the PG* variables, which a Process does not inherit.
func expandDatabaseURL(databaseURL string, overrides url.Values) (string, error) {
	settings, err := pgconn.ParseConfig(databaseURL)
	if err != nil {
		return "", fmt.Errorf("parse the database URL: %w", err)
	}
	query := url.Values{"host": {settings.Host}, "port": {strconv.Itoa(int(settings.Port))}}
	if settings.TLSConfig == nil {
		query.Set("sslmode", "disable")
	}
	maps.Copy(query, overrides)
	expandedURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(settings.User, settings.Password),
		Path: "/" + settings.Database, RawQuery: query.Encode(),
	}
	return expandedURL.String(), nil
}

func formatEnvironment(settings config.Config) ([]string, error) {
	databaseURL, err := expandDatabaseURL(settings.DatabaseURL, nil)
	return []string{
		"LISTEN_HOST=127.0.0.1",
		"PORT=0",
		"DATABASE_URL=" + databaseURL,
		"DATABASE_POOL_SIZE=" + strconv.Itoa(settings.DatabasePoolSize),
		"USER_REQUESTS_PER_SECOND=" + strconv.Itoa(settings.UserRequestsPerSecond),
		"REDIS_URL=" + settings.RedisURL,
		"PUBLIC_URL=" + settings.PublicURL,
		"UPLOAD_DIRECTORY=" + settings.UploadDirectory,
		"SMTP_HOST=" + settings.SMTP.Host,
		"SMTP_PORT=" + strconv.Itoa(settings.SMTP.Port),
		"SMTP_FROM=" + settings.SMTP.From,
		"SMTP_TLS=" + string(settings.SMTP.TLS),
	}, err
}
