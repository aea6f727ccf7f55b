// Package httpapi serves the routes of openapi.yaml. Each resource has one file, whose handlers decode the
// request, call one service and encode the result. Handlers return errors; errors.go maps them to HTTP.
package httpapi

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/auth"
	"congressagenda/internal/broadcast"
	"congressagenda/internal/checkin"
	"congressagenda/internal/content"
	"congressagenda/internal/files"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet"
)

const (
	readTimeout  = 15 * time.Second
	writeTimeout = 60 * time.Second
	// idleTimeout exceeds the keep-alive timeout of common proxies, so the proxy closes first.
	idleTimeout    = 120 * time.Second
	readBufferSize = 8 << 10
	// writeBufferSize lets a gzipped document of the usual size leave in one system call.
	writeBufferSize = 32 << 10
)

// Dependencies holds the settings and services that the routes use.
type Dependencies struct {
	Logger        *slog.Logger
	AdminAPIKey   string
	CheckInAPIKey string
	CORSOrigins   []string

	Content         *content.Service
	Files           *files.Service
	Updates         *broadcast.Hub
	Auth            *auth.Service
	Registrations   *registration.Service
	CheckIns        *checkin.Service
	Spreadsheets    *spreadsheet.Service
	ReadinessChecks []ReadinessCheck
}

// api is the receiver of every handler.
type api struct {
	Dependencies
}

// New returns the Fiber application with every route registered.
func New(dependencies Dependencies) *fiber.App {
	a := &api{Dependencies: dependencies}
	app := fiber.New(fiber.Config{
		ErrorHandler:          a.handleError,
		DisableStartupMessage: true,
		// Without Immutable, request strings alias buffers that are reused after the handler returns.
		Immutable:     true,
		CaseSensitive: true,
		BodyLimit:     defaultBodyLimit,
		// A multipart body is parsed by its handler, after authentication.
		DisablePreParseMultipartForm: true,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		ReadBufferSize:               readBufferSize,
		WriteBufferSize:              writeBufferSize,
	})
	app.Server().HeaderReceived = newHeaderHook(newBearerKey(a.AdminAPIKey))
	// Without this, closing a WebSocket is a no-op that cannot interrupt a blocked read.
	app.Server().KeepHijackedConns = true

	a.registerRoutes(app)
	return app
}

func (a *api) registerRoutes(app *fiber.App) {
	app.Use(a.newRecoverMiddleware())
	if len(a.CORSOrigins) > 0 {
		app.Use(newCORSMiddleware(a.CORSOrigins))
	}

	// These routes take most of the traffic and need no database, so they precede the remaining middleware.
	// Only their failures are logged.
	app.Get("/content/version", a.getContentVersion)
	app.Get("/content", a.getContent)
	app.Get("/content/updates", disableCaching, a.checkUpgrade, a.newUpdatesHandler())
	app.Get("/health", disableCaching, getHealth)
	app.Static(files.URLPrefix, a.Files.Directory(), staticFilesConfig)

	app.Use(a.logSuccess, disableCaching, rejectContentEncoding, setRequestDeadline)
	app.Get("/health/ready", a.getReadiness)

	app.Post("/auth/request-code", a.requestCode)
	app.Post("/auth/verify", a.verifyCode)
	app.Get("/registration", a.requireAttendeeToken(), a.getRegistration)
	app.Post("/check-ins", requireBearerKey(a.CheckInAPIKey), a.createCheckIn)

	admin := app.Group("/admin", requireBearerKey(a.AdminAPIKey))
	admin.Put("/content", rejectMisplacedOptions, a.publishContent)
	admin.Post("/content/import", rejectMisplacedOptions, a.importContent)
	admin.Get("/content/export", a.exportContent)
	admin.Get("/content/versions", a.listContentVersions)
	admin.Post("/content/versions/:version/restore", rejectMisplacedOptions, a.restoreContentVersion)
	admin.Post("/files", a.uploadFile)
	admin.Get("/registrations", a.searchRegistrations)
	admin.Post("/registrations/import", rejectMisplacedOptions, a.importRegistrations)
	admin.Get("/registrations/export", a.exportRegistrations)
	admin.Put("/registrations/:registrationId", a.putRegistration)
	admin.Delete("/registrations/:registrationId", a.deleteRegistration)
	admin.Post("/sign-in-resets", a.resetSignInLimits)
}
