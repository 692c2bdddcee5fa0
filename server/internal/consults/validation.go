package consults

import (
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
)

const minimumMeetingLeadTime = 24 * time.Hour

var (
	errSlotInPast        = apperror.New(apperror.KindInvalid, "slot_in_past")
	errSlotTooSoon       = apperror.New(apperror.KindInvalid, "slot_too_soon")
	errSlotsNeedMeeting  = apperror.New(apperror.KindInvalid, "slots_need_meeting")
	errMeetingInPast     = apperror.New(apperror.KindInvalid, "meeting_in_past")
	errMeetingLinkScheme = apperror.New(apperror.KindInvalid, "meeting_link_not_https")
)

func validateSlots(mode api.ConsultMode, slots []time.Time, now time.Time) error {
	hasLeadTime := func(slot time.Time) bool { return slot.Sub(now) >= minimumMeetingLeadTime }
	switch {
	case mode == api.ConsultModeMessage && len(slots) > 0:
		return errSlotsNeedMeeting
	case slices.ContainsFunc(slots, now.After):
		return errSlotInPast
	case mode == api.ConsultModeMeeting && !slices.ContainsFunc(slots, hasLeadTime):
		return errSlotTooSoon
	default:
		return nil
	}
}

// parseMeetingLink returns link with a lower-case scheme, which Android needs to open it.
func parseMeetingLink(link string) (string, error) {
	link = strings.TrimSpace(link)
	parsed, err := url.Parse(link)
	if err != nil || parsed.Scheme != "https" || parsed.Hostname() == "" || strings.ContainsFunc(link, unicode.IsSpace) {
		return "", errMeetingLinkScheme
	}
	return parsed.String(), nil
}
