package orders

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/locale"
)

const (
	otherOptionID = "other"
	noInducerID   = "none"
)

var (
	quantityPattern = regexp.MustCompile(`^(\d+(?:\.\d+)?) ?([\pL%].*)$`)
	// A deadline is a calendar date, so it has passed only once it has ended in every time zone.
	westernmostTimeZone = time.FixedZone("UTC-12", -12*60*60)
)

// validateFields returns the first error in the order of the form's steps.
func (s *Service) validateFields(request api.NewOrder) error {
	return cmp.Or(
		s.validateHostAndVector(request),
		s.validateSites(request.Sites),
		validatePresence("expressionConditions", request.ExpressionConditions != nil,
			request.Service != api.OrderServiceSynthesis),
		s.validateConditions(request.ExpressionConditions),
		validatePresence("purification", request.Purification != nil,
			request.Service == api.OrderServicePurification),
		s.validatePurification(request.Purification),
		s.validateDelivery(request.Delivery, s.getServiceOptions(request.Service)),
	)
}

func (s *Service) validateHostAndVector(request api.NewOrder) error {
	isListedHost := slices.ContainsFunc(s.options.Hosts, func(host api.Host) bool {
		return host.ID == request.Host
	})
	isListedVector := slices.ContainsFunc(s.options.Vectors, func(vector api.Vector) bool {
		return vector.ID == request.Vector
	})
	hasNotes := trimOptionalText(request.Delivery.Notes) != ""
	switch {
	case !isListedHost && request.Host != otherOptionID:
		return newUnknownOptionError("host", request.Host)
	case !isListedVector && request.Vector != otherOptionID:
		return newUnknownOptionError("vector", request.Vector)
	case (!isListedHost || !isListedVector) && !hasNotes:
		return errOtherNeedsNotes
	default:
		return nil
	}
}

func (s *Service) validateSites(sites []string) error {
	for _, site := range sites {
		if !slices.ContainsFunc(s.options.Enzymes, func(enzyme api.Enzyme) bool { return enzyme.Name == site }) {
			return newUnknownOptionError("sites", site)
		}
	}
	if len(sites) == 1 {
		return errIncompleteSitePair
	}
	return nil
}

func (s *Service) validateConditions(conditions *api.ExpressionConditions) error {
	if conditions == nil {
		return nil
	}
	return cmp.Or(
		validateRange("temperatureC", conditions.TemperatureC, s.options.HardLimits.TemperatureC, "°C"),
		validateRange("hours", conditions.Hours, s.options.HardLimits.Hours, "h"),
		validateOption("inducer", conditions.Inducer, s.options.Inducers),
		validateConcentration(*conditions),
	)
}

func validateConcentration(conditions api.ExpressionConditions) error {
	concentration, _ := parseQuantity(conditions.InducerConc)
	if conditions.Inducer != noInducerID && concentration <= 0 {
		return errConcentration
	}
	return nil
}

func (s *Service) validatePurification(purification *api.Purification) error {
	if purification == nil {
		return nil
	}
	isListedMethod := slices.ContainsFunc(s.options.PurificationMethods, func(method api.PurificationMethod) bool {
		return method.ID == purification.Method
	})
	switch {
	case !isListedMethod:
		return newUnknownOptionError("method", purification.Method)
	case strings.TrimSpace(purification.Buffer) == "":
		return apperror.ErrFieldRequired.WithField("buffer")
	case !slices.Contains(s.options.PurityTargetsPct, purification.PurityTargetPct):
		return newUnknownOptionError("purityTargetPct", purification.PurityTargetPct)
	default:
		return validateOption("tag", purification.Tag, s.options.PurificationTags)
	}
}

func (s *Service) validateDelivery(delivery api.Delivery, options api.ServiceOptions) error {
	earliestDate := s.db.NowFunc().In(westernmostTimeZone).Format(time.DateOnly)
	if delivery.Deadline.Format(time.DateOnly) < earliestDate {
		return errDeadlineInPast
	}
	return cmp.Or(validateAmount(delivery.Amount, options), validateOption("format", delivery.Format, options.Formats))
}

func validateAmount(amount string, options api.ServiceOptions) error {
	if slices.Contains(options.Amounts, amount) {
		return nil
	}
	value, unit := parseQuantity(amount)
	if options.AmountRangeMg == nil || unit != "mg" {
		return newUnknownOptionError("amount", amount)
	}
	return validateRange("amount", value, *options.AmountRangeMg, unit)
}

// parseQuantity splits text such as "0.5 mM". It returns zero values for any other format.
func parseQuantity(text string) (value float64, unit string) {
	match := quantityPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, ""
	}
	value, err := strconv.ParseFloat(match[1], 64)
	if err != nil {
		return 0, ""
	}
	return value, match[2]
}

func validatePresence(field string, isPresent, isInService bool) error {
	switch {
	case isInService && !isPresent:
		return apperror.ErrFieldRequired.WithField(field)
	case isPresent && !isInService:
		return errFieldNotInService.WithField(field)
	default:
		return nil
	}
}

func validateRange(field string, value float64, limits api.NumberRange, unit string) error {
	if value < limits.Min || value > limits.Max {
		return errOutOfRange.WithData(locale.Data{"Min": limits.Min, "Max": limits.Max, "Unit": unit}).WithField(field)
	}
	return nil
}

func validateOption(field, id string, options []api.LabeledOption) error {
	if !slices.ContainsFunc(options, func(option api.LabeledOption) bool { return option.ID == id }) {
		return newUnknownOptionError(field, id)
	}
	return nil
}

func newUnknownOptionError(field string, value any) error {
	return errUnknownOption.WithData(locale.Data{"Value": value}).WithField(field)
}
