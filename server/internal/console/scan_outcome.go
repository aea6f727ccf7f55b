package console

import "congressagenda/internal/checkin"

// scanOutcome is a scan in the words of the desk.
type scanOutcome struct {
	checkin.RecordedScan
	// Tag is the result in the list of recent scans, and Headline the result in large type.
	Tag      tag
	Headline string
	// Advice tells the staff what to do next. It may be empty.
	Advice string
}

var outcomesByResult = map[checkin.Result]scanOutcome{
	checkin.ResultAdmitted: {Tag: tag{"Admitted", toneSuccess}},
	checkin.ResultAlreadyCheckedIn: {
		Tag: tag{"Already checked in", toneWarning}, Advice: "Check that this is the same person.",
	},
	checkin.ResultPendingPayment: {
		Tag: tag{"Payment pending", toneError}, Advice: "Not admitted. Send them to the registration desk.",
	},
	checkin.ResultCancelled: {
		Tag: tag{"Registration cancelled", toneError}, Advice: "Not admitted. Send them to the registration desk.",
	},
	checkin.ResultNotRegisteredForCongress: {
		Tag: tag{"Not registered for the congress", toneError}, Advice: "Not admitted. Send them to the registration desk.",
	},
	checkin.ResultNotEventDay: {
		Tag: tag{"Not a congress day", toneWarning}, Advice: "The badge is valid. No attendance was recorded.",
	},
	checkin.ResultUnknownBadge: {
		Tag: tag{"Unknown badge", toneError}, Advice: "Scan it again, or search by name, email or registration ID.",
	},
}

// summarizeRefusal returns "Dr Nadia Hassan: Payment pending", or "" unless the scan was refused.
func (o scanOutcome) summarizeRefusal() string {
	switch {
	case o.Tag.Tone != toneError:
		return ""
	case o.Attendee == nil:
		return o.Headline
	default:
		return o.Attendee.FullName + ": " + o.Headline
	}
}

func describeScan(scan checkin.RecordedScan) scanOutcome {
	outcome := outcomesByResult[scan.Result]
	outcome.RecordedScan, outcome.Headline = scan, outcome.Tag.Label
	if scan.Result.IsAccepted() {
		outcome.Headline += " at " + formatClock(scan.CheckedInAt)
	}
	if scan.Result == checkin.ResultAlreadyCheckedIn {
		outcome.Tag.Label = outcome.Headline
	}
	return outcome
}
