package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/checkin"
)

type checkInRequest struct {
	BadgeCode      string `json:"badgeCode"`
	RegistrationID string `json:"registrationId"`
	ScanID         string `json:"scanId"`
	ScannedAt      string `json:"scannedAt"`
}

func (a *api) createCheckIn(c *fiber.Ctx) error {
	body, err := DecodeJSONBody[checkInRequest](c)
	if err != nil {
		return err
	}
	scannedAt, err := parseOptionalTimestamp("scannedAt", body.ScannedAt)
	if err != nil {
		return err
	}
	answer, err := a.CheckIns.RecordScan(c.UserContext(), checkin.Scan{
		BadgeCode: body.BadgeCode, RegistrationID: body.RegistrationID, ScanID: body.ScanID, ScannedAt: scannedAt,
	})
	if err != nil {
		return err
	}
	return c.JSON(answer)
}
