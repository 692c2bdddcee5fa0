// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"maps"
	"net/url"
	"os"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database holds the PostgreSQL settings.
type Database struct {
	URL                string `env:"DATABASE_URL,notEmpty"`
	MaxConnectionCount int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server holds the settings that do not belong to an adapter.
type Server struct {
	Database             Database
	Port                 uint16        `env:"PORT" envDefault:"8080"`
	RedisURL             string        `env:"REDIS_URL,notEmpty"`
	JWTSecret            string        `env:"JWT_SECRET,notEmpty"`
	StorageDirectory     string        `env:"STORAGE_DIRECTORY,notEmpty"`
	ModelTimeout         time.Duration `env:"MODEL_TIMEOUT" envDefault:"90s"`
	ModelAttachmentBytes int           `env:"MODEL_ATTACHMENT_BYTES" envDefault:"1024000"`
	ConsultCostPoints    int           `env:"CONSULT_COST_POINTS" envDefault:"0"`
	ShutdownTimeout      time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"20s"`
}

// Model holds the settings of the chat-completions endpoint.
type Model struct {
	BaseURL string `env:"MODEL_BASE_URL,notEmpty"`
	Name    string `env:"MODEL_NAME,notEmpty"`
	APIKey  string `env:"MODEL_API_KEY"`
}

// SMTP holds the settings of the mail server. Encryption is "starttls", "tls" or "none".
type SMTP struct {
	Host       string `env:"SMTP_HOST,notEmpty"`
	Port       int    `env:"SMTP_PORT" envDefault:"587"`
	Encryption string `env:"SMTP_ENCRYPTION" envDefault:"starttls"`
	Username   string `env:"SMTP_USERNAME"`
	Password   string `env:"SMTP_PASSWORD"`
	From       string `env:"SMTP_FROM,notEmpty"`
}

// Push holds the settings of the Expo push service.
type Push struct {
	BaseURL     string `env:"EXPO_PUSH_BASE_URL" envDefault:"https://exp.host"`
	AccessToken string `env:"EXPO_ACCESS_TOKEN"`
}

// Load reads Settings from the environment. defaults supplies variables that are unset or empty.
// The error names each missing or malformed variable, or else the first one that is out of range.
func Load[Settings any](defaults map[string]string) (Settings, error) {
	variables := map[string]string{}
	maps.Copy(variables, defaults)
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			variables[name] = value
		}
	}
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: variables})
	if aggregate, isAggregate := errors.AsType[env.AggregateError](err); isAggregate {
		return settings, describeVariableErrors(reflect.TypeFor[Settings](), aggregate.Errors)
	}
	if validator, hasRules := any(settings).(interface{ validate() error }); hasRules && err == nil {
		return settings, validator.validate()
	}
	return settings, err
}

func describeVariableErrors(settingsType reflect.Type, variableErrors []error) error {
	var descriptions []error
	for _, err := range variableErrors {
		if emptyError, isEmpty := errors.AsType[env.EmptyVarError](err); isEmpty {
			err = fmt.Errorf("%s is not set", emptyError.Key)
		} else if parseError, isInvalid := errors.AsType[env.ParseError](err); isInvalid {
			err = fmt.Errorf("%s is invalid: %w", findVariableName(settingsType, parseError.Name), parseError.Err)
		}
		descriptions = append(descriptions, err)
	}
	return errors.Join(descriptions...)
}

// findVariableName maps the struct field named in an env.ParseError to its variable.
func findVariableName(settingsType reflect.Type, fieldName string) string {
	for field := range settingsType.Fields() {
		if field.Type.Kind() == reflect.Struct {
			if variableName := findVariableName(field.Type, fieldName); variableName != "" {
				return variableName
			}
		} else if field.Name == fieldName {
			variableName, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			return variableName
		}
	}
	return ""
}

func (s Server) validate() error {
	switch {
	case len(s.JWTSecret) < minJWTSecretBytes:
		return fmt.Errorf("JWT_SECRET must have at least %d bytes, but has %d", minJWTSecretBytes, len(s.JWTSecret))
	case s.ModelTimeout <= 0:
		return fmt.Errorf("MODEL_TIMEOUT must be positive, but is %s", s.ModelTimeout)
	case s.ModelAttachmentBytes <= 0:
		return fmt.Errorf("MODEL_ATTACHMENT_BYTES must be positive, but is %d", s.ModelAttachmentBytes)
	case s.ConsultCostPoints < 0:
		return fmt.Errorf("CONSULT_COST_POINTS must not be negative, but is %d", s.ConsultCostPoints)
	case s.ShutdownTimeout <= 0:
		return fmt.Errorf("SHUTDOWN_TIMEOUT must be positive, but is %s", s.ShutdownTimeout)
	}
	return s.Database.validate()
}

func (d Database) validate() error {
	if d.MaxConnectionCount <= 0 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be positive, but is %d", d.MaxConnectionCount)
	}
	return nil
}

func (m Model) validate() error {
	return validateHTTPURL("MODEL_BASE_URL", m.BaseURL)
}

func (p Push) validate() error {
	return validateHTTPURL("EXPO_PUSH_BASE_URL", p.BaseURL)
}

func validateHTTPURL(variableName, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL", variableName)
	}
	return nil
}
