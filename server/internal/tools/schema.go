package tools

import (
	"encoding/json"
	"reflect"
	"strconv"
	"strings"

	"github.com/google/jsonschema-go/jsonschema"
)

// buildSchema returns the schema of Input for validation and as JSON for the model.
func buildSchema[Input any]() (*jsonschema.Resolved, json.RawMessage, error) {
	schema, err := jsonschema.For[Input](nil)
	if err != nil {
		return nil, nil, err
	}
	for _, field := range reflect.VisibleFields(reflect.TypeFor[Input]()) {
		propertyName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		if property := schema.Properties[propertyName]; property != nil {
			constrainProperty(property, field.Tag)
		}
	}
	schemaJSON, err := json.Marshal(schema)
	if err != nil {
		return nil, nil, err
	}
	resolved, err := schema.Resolve(nil)
	return resolved, schemaJSON, err
}

func constrainProperty(property *jsonschema.Schema, tag reflect.StructTag) {
	// Slices and pointers are inferred as ["null", TYPE], which some model servers reject.
	if len(property.Types) == 2 {
		property.Type, property.Types = property.Types[1], nil
	}
	if values, hasEnum := tag.Lookup("enum"); hasEnum {
		for value := range strings.SplitSeq(values, ",") {
			property.Enum = append(property.Enum, value)
		}
	}
	if minimum, err := strconv.ParseFloat(tag.Get("minimum"), 64); err == nil {
		property.Minimum = &minimum
	}
	if maximum, err := strconv.ParseFloat(tag.Get("maximum"), 64); err == nil {
		property.Maximum = &maximum
	}
}
