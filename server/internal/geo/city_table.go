package geo

import (
	"bufio"
	"bytes"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"sync"
)

// The table is derived from GeoNames (https://www.geonames.org), licensed under CC BY 4.0.
// The command in ./generate writes it and documents its format.
//
//go:embed cities.tsv.gz
var compressedCityTable []byte

const coordinateScale = 10_000

// City is a populated place of the bundled table.
type City struct {
	Name string
	// Region is the state of a city in the United States, where many cities share a name, and empty elsewhere.
	Region      string
	Country     string
	CountryCode string
	Position    Position
}

// area is a country or a state, shared by the records of its cities.
type area struct {
	countryCode string
	country     string
	region      string
	searchKeys  string
}

// cityRecord is the compact, pointer-free form in which a city stays in memory.
type cityRecord struct {
	// nameStart, keysStart and keysEnd are offsets into cityTable.text.
	nameStart, keysStart, keysEnd int32
	lat, lng                      int32 // in units of 1/coordinateScale degrees
	population                    int32
	areaIndex                     int16
	isDistrict                    bool
}

type cityTable struct {
	areas   []area
	records []cityRecord
	// text holds each record's name and then its search keys, the folded primary name first, as in
	// "Milan|milan|milano|mailand|". One string lets strings.Index skip the cities that cannot match.
	text string
}

func (record cityRecord) getPosition() Position {
	return Position{Lat: float64(record.lat) / coordinateScale, Lng: float64(record.lng) / coordinateScale}
}

func (table *cityTable) buildCity(record cityRecord) City {
	cityArea := table.areas[record.areaIndex]
	return City{
		Name:        table.text[record.nameStart:record.keysStart],
		Region:      cityArea.region,
		Country:     cityArea.country,
		CountryCode: cityArea.countryCode,
		Position:    record.getPosition(),
	}
}

// getCityTable parses the table on first use. Its input is embedded, so an error is a build defect.
var getCityTable = sync.OnceValue(func() *cityTable {
	table, err := parseCityTable(compressedCityTable)
	if err != nil {
		panic(fmt.Errorf("parse cities.tsv.gz: %w", err))
	}
	return table
})

func parseCityTable(compressedTable []byte) (*cityTable, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressedTable))
	if err != nil {
		return nil, err
	}
	var areas []area
	var records []cityRecord
	var text bytes.Buffer
	scanner := bufio.NewScanner(reader)
	for scanner.Scan() {
		fields := strings.Split(scanner.Text(), "\t")
		if fields[0] == "area" {
			areas = append(areas, area{countryCode: fields[1], country: fields[2], region: fields[3], searchKeys: fields[4]})
			continue
		}
		record, err := parseCityRecord(fields, &text)
		if err != nil {
			return nil, fmt.Errorf("city %q: %w", fields[1], err)
		}
		record.areaIndex = int16(len(areas) - 1)
		records = append(records, record)
	}
	// The copies drop the spare capacity.
	return &cityTable{areas: areas, records: slices.Clone(records), text: text.String()}, scanner.Err()
}

// parseCityRecord appends the city's name and search keys to text.
func parseCityRecord(fields []string, text *bytes.Buffer) (cityRecord, error) {
	name, alternateKeys := fields[1], fields[5]
	lat, latErr := strconv.ParseFloat(fields[2], 64)
	lng, lngErr := strconv.ParseFloat(fields[3], 64)
	population, populationErr := strconv.ParseInt(fields[4], 10, 32)
	nameStart := text.Len()
	text.WriteString(name + "|" + FoldText(name) + "|" + alternateKeys)
	return cityRecord{
		nameStart:  int32(nameStart),
		keysStart:  int32(nameStart + len(name)),
		keysEnd:    int32(text.Len()),
		lat:        int32(math.Round(lat * coordinateScale)),
		lng:        int32(math.Round(lng * coordinateScale)),
		population: int32(population),
		isDistrict: fields[0] == "district",
	}, errors.Join(latErr, lngErr, populationErr)
}
