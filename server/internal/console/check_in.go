package console

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/checkin"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/normalize"
	"congressagenda/internal/registration"
)

const (
	recentScanCount = 10
	maxMatchCount   = 8
)

var deskPage = parsePage("check_in", sectionCheckIn)

type deskActivity struct {
	checkin.Arrivals
	RecentScans []scanOutcome
	// ServerTime corrects the time of a scan on a computer whose clock is wrong.
	ServerTime time.Time
}

type deskMatches struct {
	Query   string
	People  []registration.Person
	HasMore bool
	// Day is today's event day, or 0.
	Day int
}

// deskEntry is what the desk submits: the text of its field, or the RegistrationID of an Admit button.
type deskEntry struct {
	Text string `json:"text"`
	// TextSuffix is the end of Text that was typed after the last pause. It is the badge code if a scanner typed
	// into a field that still held a search.
	TextSuffix     string    `json:"textSuffix"`
	RegistrationID string    `json:"registrationId"`
	ScanID         string    `json:"scanId"`
	ScannedAt      time.Time `json:"scannedAt"`
}

func (h *console) loadDeskActivity(ctx context.Context) (deskActivity, error) {
	arrivals, err := h.CheckIns.CountArrivals(ctx)
	if err != nil {
		return deskActivity{}, err
	}
	scans, err := h.CheckIns.ListRecentScans(ctx, recentScanCount)
	activity := deskActivity{Arrivals: arrivals, ServerTime: h.now()}
	for _, scan := range scans {
		activity.RecentScans = append(activity.RecentScans, describeScan(scan))
	}
	return activity, err
}

func (h *console) showDesk(c *fiber.Ctx) error {
	activity, err := h.loadDeskActivity(c.UserContext())
	if err != nil {
		return err
	}
	return h.render(c, deskPage, activity)
}

// getDeskActivity includes the CSRF token, so an open desk keeps working after a new sign-in in another tab.
func (h *console) getDeskActivity(c *fiber.Ctx) error {
	activity, err := h.loadDeskActivity(c.UserContext())
	if err != nil {
		return err
	}
	response := fiber.Map{csrfFieldName: deriveCSRFToken(getSignIn(c).token), "serverTimeMs": activity.ServerTime.UnixMilli()}
	return sendDeskFragments(c, response, activity, "headingHtml", "recentScansHtml")
}

// searchPeople is a POST, which keeps the search text out of a proxy's access log.
func (h *console) searchPeople(c *fiber.Ctx) error {
	entry, err := httpapi.DecodeJSONBody[deskEntry](c)
	if err != nil {
		return err
	}
	matches, err := h.findMatches(c.UserContext(), entry.Text)
	if err != nil {
		return err
	}
	return sendDeskFragments(c, fiber.Map{}, matches, "matchesHtml")
}

// createScan tells a scan from a search by the data, because a badge code may be any text. A known badge code is a
// scan. Other text that matches people is a search, which records nothing. The rest is an unknown badge.
func (h *console) createScan(c *fiber.Ctx) error {
	ctx := c.UserContext()
	entry, err := httpapi.DecodeJSONBody[deskEntry](c)
	if err != nil {
		return err
	}
	scan := checkin.Scan{RegistrationID: entry.RegistrationID, ScanID: entry.ScanID, ScannedAt: entry.ScannedAt}
	if scan.BadgeCode, err = h.findBadgeCode(ctx, entry); err != nil {
		return err
	}
	if scan.BadgeCode == "" && entry.Text != "" {
		matches, err := h.findMatches(ctx, entry.Text)
		if err != nil {
			return err
		}
		if len(matches.People) > 0 {
			return sendDeskFragments(c, fiber.Map{"tone": toneNeutral}, matches, "matchesHtml")
		}
		scan.BadgeCode = entry.Text
	}

	answer, err := h.CheckIns.RecordScan(ctx, scan)
	if err != nil {
		return err
	}
	outcome := describeScan(checkin.RecordedScan{Answer: answer})
	response := fiber.Map{"tone": outcome.Tag.Tone, "refusalSummary": outcome.summarizeRefusal()}
	return sendDeskFragments(c, response, outcome, "resultHtml")
}

// findBadgeCode returns the text of entry that is a known badge code, or "".
func (h *console) findBadgeCode(ctx context.Context, entry deskEntry) (string, error) {
	for _, candidate := range []string{entry.Text, entry.TextSuffix} {
		_, err := h.CheckIns.GetPersonByScannedCode(ctx, normalize.Trim(candidate))
		if !errors.Is(err, registration.ErrNotFound) {
			return candidate, err
		}
	}
	return "", nil
}

func (h *console) findMatches(ctx context.Context, query string) (deskMatches, error) {
	event, _ := h.Registrations.GetEvent()
	matches := deskMatches{Query: query, Day: event.GetDay(h.now())}
	// An empty search key would match everyone.
	if normalize.SearchKey(query) == "" {
		return matches, nil
	}
	people, err := h.Registrations.SearchPeople(ctx, query, maxMatchCount+1)
	matches.People, matches.HasMore = people[:min(len(people), maxMatchCount)], len(people) > maxMatchCount
	return matches, err
}

// sendDeskFragments sends response with the output of each template under the template's name.
func sendDeskFragments(c *fiber.Ctx, response fiber.Map, data any, templateNames ...string) (err error) {
	for _, name := range templateNames {
		if response[name], err = deskPage.executeTemplate(name, data); err != nil {
			return err
		}
	}
	return c.JSON(response)
}
