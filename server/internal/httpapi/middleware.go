package httpapi

import (
	"context"
	"log/slog"
	"regexp"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	fiberrecover "github.com/gofiber/fiber/v2/middleware/recover"

	"congressagenda/internal/apperror"
)

const (
	// requestTimeout is below the app's 15 s, so the app receives a 503 instead of timing out.
	requestTimeout      = 10 * time.Second
	fileRequestTimeout  = 2 * time.Minute
	preflightMaxAge     = 2 * time.Hour
	cacheControlNoStore = "no-store"
)

// fileRoutePattern matches the routes that process a whole spreadsheet or image, and so take fileRequestTimeout.
var fileRoutePattern = regexp.MustCompile(`/(import|export|previews|files)(/|$)`)

var (
	errUnauthorized = apperror.New(apperror.KindUnauthorized, "unauthorized",
		"The credentials are missing or not valid.")
	errUnsupportedEncoding = apperror.New(apperror.KindUnsupportedEncoding, "unsupported_encoding",
		"Send the request body without a Content-Encoding.")
)

func (a *api) newRecoverMiddleware() fiber.Handler {
	return fiberrecover.New(fiberrecover.Config{
		EnableStackTrace:  true,
		StackTraceHandler: func(_ *fiber.Ctx, value any) { a.logPanic(value) },
	})
}

func newCORSMiddleware(origins []string) fiber.Handler {
	return cors.New(cors.Config{
		AllowOrigins:  strings.Join(origins, ","),
		AllowHeaders:  "Authorization,Content-Type,If-None-Match",
		ExposeHeaders: "ETag,Retry-After",
		MaxAge:        int(preflightMaxAge.Seconds()),
	})
}

func disableCaching(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, cacheControlNoStore)
	return c.Next()
}

// rejectContentEncoding is needed because Ctx.Body inflates a compressed body without a size limit.
func rejectContentEncoding(c *fiber.Ctx) error {
	for _, encoding := range c.Request().Header.PeekAll(fiber.HeaderContentEncoding) {
		if len(encoding) > 0 {
			return errUnsupportedEncoding
		}
	}
	return c.Next()
}

// setRequestDeadline bounds the context that handlers pass to services as c.UserContext().
func setRequestDeadline(c *fiber.Ctx) error {
	timeout := requestTimeout
	if isUploadPath(c.Request().Header.RequestURI()) && fileRoutePattern.MatchString(c.Path()) {
		timeout = fileRequestTimeout
	}
	ctx, cancel := context.WithTimeout(c.UserContext(), timeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
}

// logSuccess writes the access log line of a request that succeeds. handleError writes that of a failure.
func (a *api) logSuccess(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	a.logRequest(c, slog.LevelInfo)
	return nil
}

// logRequest logs the route's pattern and not the URL, which may contain search text or a registration ID.
func (a *api) logRequest(c *fiber.Ctx, level slog.Level, attributes ...slog.Attr) {
	attributes = append(attributes, slog.String("method", c.Method()), slog.Int("status", c.Response().StatusCode()))
	// A request that is refused before routing has no start time, and Ctx.Route returns its own path.
	if route := c.Route(); len(route.Handlers) > 0 {
		duration := time.Since(c.Context().Time())
		attributes = append(attributes, slog.String("route", route.Path), slog.Int64("durationMs", duration.Milliseconds()))
	}
	a.Logger.LogAttrs(context.Background(), level, "request", attributes...)
}

func (a *api) logPanic(value any) {
	a.Logger.Error("handler panicked", "panic", value, "stack", string(debug.Stack()))
}
