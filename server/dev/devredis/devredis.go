// Package devredis supplies the Redis server that development and tests use.
package devredis

import (
	"fmt"

	"github.com/alicebob/miniredis/v2"
)

// Start returns configuredURL when it is set, and otherwise the URL of a new in-process Redis.
// The caller calls stop in either case.
func Start(configuredURL string) (redisURL string, stop func(), err error) {
	if configuredURL != "" {
		return configuredURL, func() {}, nil
	}
	server, err := miniredis.Run()
	if err != nil {
		return "", nil, fmt.Errorf("start the in-process Redis: %w", err)
	}
	return "redis://" + server.Addr(), server.Close, nil
}
