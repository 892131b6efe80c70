package service

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The production image has no zone files.
)

// locationsByTimeZone spares every point the cost of time.LoadLocation, which parses the zone's file.
var locationsByTimeZone sync.Map

// loadVenueLocation returns the location of a tournament's IANA timeZone.
func loadVenueLocation(timeZone string) (*time.Location, error) {
	if location, ok := locationsByTimeZone.Load(timeZone); ok {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	locationsByTimeZone.Store(timeZone, location)
	return location, nil
}

// convertOptionalTime returns instant with location's UTC offset, or nil for nil.
func convertOptionalTime(instant *time.Time, location *time.Location) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.In(location))
}
