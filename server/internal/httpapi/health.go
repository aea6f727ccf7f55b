package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
)

const readinessCheckTimeout = 2 * time.Second

// ReadinessCheck is one dependency that GET /health/ready checks.
type ReadinessCheck struct {
	Name string
	Ping func(context.Context) error
}

func getHealth(c *fiber.Ctx) error {
	return c.SendStatus(fiber.StatusNoContent)
}

func (a *api) getReadiness(c *fiber.Ctx) error {
	var details []apperror.Detail
	var causes []error
	for _, check := range a.ReadinessChecks {
		ctx, cancel := context.WithTimeout(c.UserContext(), readinessCheckTimeout)
		err := check.Ping(ctx)
		cancel()
		if err != nil {
			details = append(details, apperror.Detail{Message: check.Name + " does not answer."})
			causes = append(causes, err)
		}
	}
	if len(causes) > 0 {
		return errUnavailable.WithDetails(details...).WithCause(errors.Join(causes...))
	}
	return c.SendStatus(fiber.StatusNoContent)
}
