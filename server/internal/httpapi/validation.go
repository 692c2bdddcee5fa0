package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/locale"
)

// validatedBodyKey is where oapi-codegen's handlers expect validation middleware to leave the body.
// Without it they decode again, ignoring case, and an unvalidated "TEXT" would replace "text".
const validatedBodyKey = "x-oapi-codegen-validated-body"

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
		"date":      newTimeValidator(time.DateOnly),
		"date-time": newTimeValidator(time.RFC3339),
	}),
}

func validateParameters(ctx context.Context, input *openapi3filter.RequestValidationInput) error {
	input.Options = &openapi3filter.Options{SchemaValidationOptions: schemaOptions}
	for _, reference := range slices.Concat(input.Route.PathItem.Parameters, input.Route.Operation.Parameters) {
		parameter := reference.Value
		if slices.ContainsFunc(input.GetQueryParams()[parameter.Name], hasInvalidCharacters) {
			return apperror.ErrFieldInvalidCharacters.WithField(parameter.Name)
		}
		err := openapi3filter.ValidateParameter(ctx, input, parameter)
		if err != nil && parameter.In == openapi3.ParameterInPath {
			return apperror.ErrNotFound
		}
		if err != nil {
			return classifyViolation(err).WithField(parameter.Name)
		}
	}
	return nil
}

// validateJSONBody treats an absent body as an empty object.
func validateJSONBody(c fiber.Ctx, operation *openapi3.Operation) error {
	if operation.RequestBody == nil {
		return nil
	}
	mediaType, isJSON := operation.RequestBody.Value.Content[fiber.MIMEApplicationJSON]
	if !isJSON {
		return nil
	}
	body := map[string]any{}
	if content := c.Request().Body(); len(content) > 0 {
		if !utf8.Valid(content) || json.Unmarshal(content, &body) != nil {
			return apperror.ErrInvalidRequest
		}
	}
	if err := mediaType.Schema.Value.VisitJSON(body, schemaOptions...); err != nil {
		return classifyViolation(err).WithField(findFieldName(err))
	}
	c.Locals(validatedBodyKey, body)
	return checkCharacters("", body)
}

// checkCharacters refuses NUL, which PostgreSQL cannot store, in any string within value.
func checkCharacters(fieldName string, value any) error {
	switch value := value.(type) {
	case string:
		if hasInvalidCharacters(value) {
			return apperror.ErrFieldInvalidCharacters.WithField(fieldName)
		}
	case []any:
		for _, item := range value {
			if err := checkCharacters(fieldName, item); err != nil {
				return err
			}
		}
	case map[string]any:
		for propertyName, property := range value {
			if err := checkCharacters(propertyName, property); err != nil {
				return err
			}
		}
	}
	return nil
}

func hasInvalidCharacters(text string) bool {
	return strings.ContainsRune(text, 0) || !utf8.ValidString(text)
}

func classifyViolation(err error) *apperror.Error {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return apperror.ErrFieldRequired
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return apperror.ErrFieldInvalid
	}
	switch keyword := schemaError.SchemaField; {
	case keyword == "required", keyword == "nullable", schemaError.Value == "":
		return apperror.ErrFieldRequired
	case keyword == "maxLength":
		return apperror.ErrFieldTooLong.WithData(locale.Data{"Count": int(*schemaError.Schema.MaxLength)})
	case keyword == "maxItems":
		return apperror.ErrFieldTooMany.WithData(locale.Data{"Count": int(*schemaError.Schema.MaxItems)})
	default:
		return apperror.ErrFieldInvalid
	}
}

// findFieldName returns the innermost property on the path to a violation, skipping array indexes.
func findFieldName(err error) string {
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		for _, segment := range slices.Backward(schemaError.JSONPointer()) {
			if _, err := strconv.Atoi(segment); err != nil {
				return segment
			}
		}
	}
	return "body"
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		_, err := time.Parse(layout, value)
		return err
	})
}
