package store

import "time"

// maxUTCOffset is the offset of the first time zone to reach each date.
const maxUTCOffset = 14 * time.Hour

// getUTCDate returns a calendar date, which is midnight UTC throughout this package.
func getUTCDate(instant time.Time) time.Time {
	year, month, day := instant.UTC().Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// getLatestCurrentDate returns the latest date that is today in any time zone.
func getLatestCurrentDate(now time.Time) time.Time {
	return getUTCDate(now.Add(maxUTCOffset))
}
