// Package countries lists the countries of the map.
package countries

import (
	_ "embed"
	"encoding/json"
	"fmt"
)

//go:embed countries.json
var countriesJSON []byte

var namesByIso2 = parseNames()

func parseNames() map[string]string {
	var entries []struct {
		Iso2 string `json:"iso2"`
		Name string `json:"name"`
	}
	if err := json.Unmarshal(countriesJSON, &entries); err != nil {
		panic(fmt.Errorf("parse countries.json: %w", err))
	}
	names := make(map[string]string, len(entries))
	for _, entry := range entries {
		names[entry.Iso2] = entry.Name
	}
	return names
}

// IsKnown reports whether iso2 is a country of the map.
func IsKnown(iso2 string) bool {
	_, isKnown := namesByIso2[iso2]
	return isKnown
}

// GetName returns the English name of a known country.
func GetName(iso2 string) string {
	return namesByIso2[iso2]
}
