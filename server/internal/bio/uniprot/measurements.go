package uniprot

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"

	"foldwell/server/internal/bio/statistics"
)

const rangeExpression = ` is (?:about |around |approximately |between |from |close to |near )?` +
	`(\d+(?:\.\d+)?)(?:(?: ?- ?| to | and )(\d+(?:\.\d+)?))?`

var (
	optimumPHPattern          = regexp.MustCompile(`Optimum pH` + rangeExpression)
	optimumTemperaturePattern = regexp.MustCompile(`Optimum temperature(?: at pH [\d.]+)?` + rangeExpression)
	// kcatPattern does not match kcat/KM, which is a different quantity.
	kcatPattern = regexp.MustCompile(`kcat is (?:about )?(\d+(?:,\d{3})*(?:\.\d+)?)(?: ?x ?10\((-?\d+)\))? ?(sec|s|min|h) ?\(-1\)`)

	secondsByUnit = map[string]float64{"s": 1, "sec": 1, "min": 60, "h": 3600}
)

// addMeasurements reads the free text of a BIOPHYSICOCHEMICAL PROPERTIES comment.
func (e *Entry) addMeasurements(text string) {
	e.OptimumPH = cmp.Or(e.OptimumPH, parseMidpoint(optimumPHPattern, text))
	e.OptimumCelsius = cmp.Or(e.OptimumCelsius, parseMidpoint(optimumTemperaturePattern, text))
	e.KcatPerSecond = cmp.Or(e.KcatPerSecond, parseMedianKcat(text))
}

func parseMidpoint(rangePattern *regexp.Regexp, text string) *float64 {
	match := rangePattern.FindStringSubmatch(text)
	if match == nil {
		return nil
	}
	low, lowErr := strconv.ParseFloat(match[1], 64)
	high, highErr := strconv.ParseFloat(cmp.Or(match[2], match[1]), 64)
	if lowErr != nil || highErr != nil {
		return nil
	}
	return new((low + high) / 2)
}

func parseMedianKcat(text string) *float64 {
	var ratesPerSecond []float64
	for _, match := range kcatPattern.FindAllStringSubmatch(text, -1) {
		rate, err := strconv.ParseFloat(strings.ReplaceAll(match[1], ",", "")+"e"+cmp.Or(match[2], "0"), 64)
		if err == nil && rate > 0 {
			ratesPerSecond = append(ratesPerSecond, rate/secondsByUnit[match[3]])
		}
	}
	if len(ratesPerSecond) == 0 {
		return nil
	}
	return new(statistics.ComputeMedian(ratesPerSecond))
}
