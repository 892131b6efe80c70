package geo

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

// A city's score is its population times the weight of its best match, so a fully typed village
// outranks most prefix matches while "par" still suggests Paris.
const (
	exactNameWeight       = 100
	exactAlternateWeight  = 10
	namePrefixWeight      = 1
	alternatePrefixWeight = 0.1
	wordPrefixWeight      = 0.05
)

// maxQueryWordCount bounds the number of table scans for one query.
const maxQueryWordCount = 8

var postcodePattern = regexp.MustCompile(`^\d{4,}$`)

type cityMatch struct {
	record cityRecord
	score  float64
}

// SearchCities returns up to limit (at least 1) cities that match query, best first, ignoring case and diacritics.
// The query is a name or its prefix, optionally followed by a country or a US state, as in "rimini, italy".
func SearchCities(query string, limit int) []City {
	matches := findBestMatches(query, limit)
	cities := make([]City, len(matches))
	for index, match := range matches {
		cities[index] = getCityTable().buildCity(match.record)
	}
	return cities
}

// findBestMatches reads ever fewer leading words as the name, and the remaining words as the area, until a city matches.
func findBestMatches(query string, limit int) []cityMatch {
	words := strings.Fields(FoldText(query))
	if len(words) > 1 && postcodePattern.MatchString(words[0]) {
		words = words[1:]
	}
	for nameWordCount := min(len(words), maxQueryWordCount); nameWordCount > 0; nameWordCount-- {
		name, areaName := strings.Join(words[:nameWordCount], " "), strings.Join(words[nameWordCount:], " ")
		if matches := scanCities(name, matchAreas(areaName), limit); len(matches) > 0 {
			return matches
		}
	}
	// The table knows few region names, so "Rimini, Emilia-Romagna, Italy" is retried without its region.
	switch segments := strings.Split(query, ","); len(segments) {
	case 1:
		return nil
	case 2:
		return findBestMatches(segments[0], limit)
	default:
		return findBestMatches(segments[0]+","+segments[len(segments)-1], limit)
	}
}

// matchAreas reports, by area index, whether the area has a name that starts with foldedName.
func matchAreas(foldedName string) []bool {
	areas := getCityTable().areas
	isAreaMatch := make([]bool, len(areas))
	for index, candidate := range areas {
		isAreaMatch[index] = strings.Contains(candidate.searchKeys, "|"+foldedName)
	}
	return isAreaMatch
}

func scanCities(foldedName string, isAreaMatch []bool, limit int) []cityMatch {
	table := getCityTable()
	pattern := newNamePattern(foldedName)
	var matches []cityMatch
	nextOccurrence := -1
	for _, record := range table.records {
		isTooSmall := len(matches) == limit && exactNameWeight*float64(record.population) < matches[limit-1].score
		if isTooSmall || !isAreaMatch[record.areaIndex] {
			continue
		}
		if nextOccurrence < int(record.keysStart) {
			offset := strings.Index(table.text[record.keysStart:], foldedName)
			if offset < 0 {
				break
			}
			nextOccurrence = int(record.keysStart) + offset
		}
		if nextOccurrence >= int(record.keysEnd) {
			continue
		}
		if weight := pattern.computeWeight(table.text[record.keysStart:record.keysEnd]); weight > 0 {
			matches = insertMatch(matches, cityMatch{record: record, score: weight * float64(record.population)}, limit)
		}
	}
	return matches
}

// insertMatch keeps matches sorted by descending score and at most limit long.
func insertMatch(matches []cityMatch, match cityMatch, limit int) []cityMatch {
	index, _ := slices.BinarySearchFunc(matches, match.score, func(other cityMatch, score float64) int {
		return cmp.Compare(score, other.score)
	})
	if index >= limit {
		return matches
	}
	matches = slices.Insert(matches, index, match)
	return matches[:min(len(matches), limit)]
}

// namePattern holds the substrings of a city's search keys that indicate each kind of match.
type namePattern struct {
	exact, prefix, wordPrefix string
}

func newNamePattern(foldedName string) namePattern {
	return namePattern{
		exact:      "|" + foldedName + "|",
		prefix:     "|" + foldedName,
		wordPrefix: " " + foldedName,
	}
}

func (pattern namePattern) computeWeight(searchKeys string) float64 {
	switch {
	case strings.HasPrefix(searchKeys, pattern.exact):
		return exactNameWeight
	case strings.Contains(searchKeys, pattern.exact):
		return exactAlternateWeight
	case strings.HasPrefix(searchKeys, pattern.prefix):
		return namePrefixWeight
	case strings.Contains(searchKeys, pattern.prefix):
		return alternatePrefixWeight
	case strings.Contains(searchKeys, pattern.wordPrefix):
		return wordPrefixWeight
	default:
		return 0
	}
}
