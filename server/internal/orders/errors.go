package orders

import "foldwell/server/internal/apperror"

var (
	errSynthesisNeedsDNA  = apperror.New(apperror.KindInvalid, "synthesis_needs_dna")
	errMultipleRecords    = apperror.New(apperror.KindInvalid, "order_multiple_records")
	errInvalidCharacters  = apperror.New(apperror.KindInvalid, "order_invalid_characters")
	errSequenceLength     = apperror.New(apperror.KindInvalid, "order_sequence_length")
	errUnknownOption      = apperror.New(apperror.KindInvalid, "unknown_option")
	errOutOfRange         = apperror.New(apperror.KindInvalid, "value_out_of_range")
	errFieldNotInService  = apperror.New(apperror.KindInvalid, "field_not_in_service")
	errIncompleteSitePair = apperror.New(apperror.KindInvalid, "incomplete_site_pair")
	errOtherNeedsNotes    = apperror.New(apperror.KindInvalid, "other_needs_notes")
	errConcentration      = apperror.New(apperror.KindInvalid, "invalid_concentration")
	errDeadlineInPast     = apperror.New(apperror.KindInvalid, "deadline_in_past")
	errReasonRequired     = apperror.New(apperror.KindInvalid, "cancel_reason_required")
	errNotCancellable     = apperror.New(apperror.KindConflict, "order_not_cancellable")
	errStatusConflict     = apperror.New(apperror.KindConflict, "order_status_conflict")
)
