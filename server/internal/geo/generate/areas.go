package main

import (
	"fmt"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"sideout/internal/geo"
)

var countryAliases = map[string][]string{
	"CZ": {"Czech Republic"},
	"GB": {"UK", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"},
	"NL": {"Holland", "The Netherlands"},
	"US": {"United States of America"},
}

// stateNames maps the GeoNames admin1 codes of the United States.
var stateNames = map[string]string{
	"AK": "Alaska", "AL": "Alabama", "AR": "Arkansas", "AZ": "Arizona", "CA": "California", "CO": "Colorado",
	"CT": "Connecticut", "DC": "District of Columbia", "DE": "Delaware", "FL": "Florida", "GA": "Georgia",
	"HI": "Hawaii", "IA": "Iowa", "ID": "Idaho", "IL": "Illinois", "IN": "Indiana", "KS": "Kansas", "KY": "Kentucky",
	"LA": "Louisiana", "MA": "Massachusetts", "MD": "Maryland", "ME": "Maine", "MI": "Michigan", "MN": "Minnesota",
	"MO": "Missouri", "MS": "Mississippi", "MT": "Montana", "NC": "North Carolina", "ND": "North Dakota",
	"NE": "Nebraska", "NH": "New Hampshire", "NJ": "New Jersey", "NM": "New Mexico", "NV": "Nevada", "NY": "New York",
	"OH": "Ohio", "OK": "Oklahoma", "OR": "Oregon", "PA": "Pennsylvania", "RI": "Rhode Island", "SC": "South Carolina",
	"SD": "South Dakota", "TN": "Tennessee", "TX": "Texas", "UT": "Utah", "VA": "Virginia", "VT": "Vermont",
	"WA": "Washington", "WI": "Wisconsin", "WV": "West Virginia", "WY": "Wyoming",
}

// formatAreaLine makes an area searchable by its ISO codes, its English name and its name in its main language.
func formatAreaLine(countryCode, admin1Code string) string {
	country := language.MustParseRegion(countryCode)
	englishName := display.English.Regions().Name(country)
	names := append([]string{countryCode, country.ISO3(), englishName}, countryAliases[countryCode]...)
	mainLanguage, _ := language.Make("und-" + countryCode).Base()
	if namer := display.Regions(language.Make(mainLanguage.String())); namer != nil {
		names = append(names, namer.Name(country))
	}
	region := ""
	if countryCode == "US" {
		region = stateNames[admin1Code]
		names = append(names, admin1Code+" USA", region+" USA", region+" "+englishName)
	}
	for index, name := range names {
		names[index] = geo.FoldText(name)
	}
	return fmt.Sprintf("area\t%s\t%s\t%s\t|%s|\n", countryCode, englishName, region, strings.Join(names, "|"))
}
