package uniprot

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAddMeasurementsReadsFreeText(t *testing.T) {
	for text, expected := range map[string]Entry{
		"Optimum pH is about 6.5. Active from pH 4 to 9.":                         {OptimumPH: new(6.5)},
		"Optimum pH is between 7 and 8.":                                          {OptimumPH: new(7.5)},
		"Optimum pH is 8. 50% of the activity remains at pH 6.":                   {OptimumPH: new(8.0)},
		"Optimum pH is acidic.":                                                   {},
		"Optimum temperature is 50-60 degrees Celsius.":                           {OptimumCelsius: new(55.0)},
		"kcat is 1,800 h(-1).":                                                    {KcatPerSecond: new(0.5)},
		"kcat is 1.5 x 10(3) sec(-1).":                                            {KcatPerSecond: new(1500.0)},
		"kcat is 1 sec(-1) for A. kcat is 180 min(-1) for B. kcat is 90 sec(-1).": {KcatPerSecond: new(3.0)},
		"kcat/KM is 5 sec(-1) mM(-1).":                                            {},
		"kcat is 0 sec(-1).":                                                      {},
	} {
		var actual Entry

		actual.addMeasurements(text)

		assert.Equal(t, expected, actual, text)
	}
}
