package httpapi

import (
	"errors"
	"log/slog"
	"math"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
	"congressagenda/internal/database"
)

var statusesByKind = map[apperror.Kind]int{
	apperror.KindInternal:            fiber.StatusInternalServerError,
	apperror.KindMalformed:           fiber.StatusBadRequest,
	apperror.KindUnauthorized:        fiber.StatusUnauthorized,
	apperror.KindForbidden:           fiber.StatusForbidden,
	apperror.KindNotFound:            fiber.StatusNotFound,
	apperror.KindConflict:            fiber.StatusConflict,
	apperror.KindTooLarge:            fiber.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedEncoding: fiber.StatusUnsupportedMediaType,
	apperror.KindInvalid:             fiber.StatusUnprocessableEntity,
	apperror.KindRateLimited:         fiber.StatusTooManyRequests,
	apperror.KindUnavailable:         fiber.StatusServiceUnavailable,
}

var (
	errInternal = apperror.New(apperror.KindInternal, "internal_error",
		"Something went wrong on the server.")
	errUnavailable = apperror.New(apperror.KindUnavailable, "service_unavailable",
		"The service is not available at the moment. Try again shortly.")
	errMalformed = apperror.New(apperror.KindMalformed, "malformed_request",
		"The request could not be read.")
)

const requestTooLargeMessage = "The request is too large. The limit is 4 KB, or 10 MB for an upload or an /admin route."

// fiberErrorsByStatus replaces the text of Fiber's own errors, which can quote the request.
var fiberErrorsByStatus = map[int]*apperror.Error{
	fiber.StatusNotFound:                    {Code: "not_found", Message: "There is nothing at this address."},
	fiber.StatusMethodNotAllowed:            {Code: "method_not_allowed", Message: "This address does not take that method."},
	fiber.StatusRequestTimeout:              {Code: "request_timeout", Message: "The request took too long to arrive."},
	fiber.StatusRequestEntityTooLarge:       {Code: "request_too_large", Message: requestTooLargeMessage},
	fiber.StatusUpgradeRequired:             {Code: "upgrade_required", Message: "This address takes only WebSocket connections."},
	fiber.StatusRequestHeaderFieldsTooLarge: {Code: "headers_too_large", Message: "The request's headers are too large."},
}

type errorResponse struct {
	Code    string            `json:"code"`
	Message string            `json:"message"`
	Details []apperror.Detail `json:"details"`
}

// ResolveError returns the HTTP status for err and the error that the client may see.
func ResolveError(err error) (int, *apperror.Error) {
	if appError, ok := apperror.As(err); ok {
		return statusesByKind[appError.Kind], appError
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		if publicError, isKnown := fiberErrorsByStatus[fiberError.Code]; isKnown {
			return fiberError.Code, publicError
		}
		return fiber.StatusBadRequest, errMalformed
	}
	if database.IsUnavailable(err) {
		return fiber.StatusServiceUnavailable, errUnavailable
	}
	return fiber.StatusInternalServerError, errInternal
}

type errorRendererKey struct{}

// ErrorRenderer writes the response body for an error. The status is already set.
type ErrorRenderer func(publicError *apperror.Error) error

// SetErrorRenderer replaces the JSON body of an error that the current request may return.
func SetErrorRenderer(c *fiber.Ctx, render ErrorRenderer) {
	c.Locals(errorRendererKey{}, render)
}

func (a *api) handleError(c *fiber.Ctx, err error) error {
	status, publicError := ResolveError(err)
	c.Status(status).Set(fiber.HeaderCacheControl, cacheControlNoStore)
	if status == fiber.StatusUnauthorized {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	// skipRequestBody sets Connection: close on the request.
	mayHaveUnreadInput := status == fiber.StatusRequestEntityTooLarge || status == fiber.StatusRequestHeaderFieldsTooLarge ||
		(status == fiber.StatusUnauthorized && c.Request().Header.ConnectionClose())
	if mayHaveUnreadInput {
		c.Context().SetConnectionClose()
		enableLingeringClose(c.Context().Conn())
	}
	if publicError.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(publicError.RetryAfter.Seconds()))))
	}

	// The cause of a client error can quote the input, so only a server error's cause is logged.
	if status >= fiber.StatusInternalServerError {
		a.logRequest(c, slog.LevelError, slog.String("code", publicError.Code), slog.String("error", err.Error()))
	} else {
		a.logRequest(c, slog.LevelInfo, slog.String("code", publicError.Code))
	}
	if render, ok := c.Locals(errorRendererKey{}).(ErrorRenderer); ok {
		return render(publicError)
	}
	return c.JSON(errorResponse{
		Code:    publicError.Code,
		Message: publicError.Message,
		Details: append([]apperror.Detail{}, publicError.Details...),
	})
}
