// Package console serves the organiser's web pages under /console, on the same services as the API. Each resource has
// one file of handlers. Handlers return errors, which httpapi logs and this package renders as a page.
package console

import (
	"time"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/consolestore"
	"congressagenda/internal/contentedit"
	"congressagenda/internal/httpapi"
)

const (
	rootPath          = "/console"
	signInPath        = rootPath + "/sign-in"
	logOutPath        = rootPath + "/log-out"
	checkInPath       = rootPath + "/check-in"
	programmePath     = rootPath + "/programme"
	sessionsPath      = programmePath + "/sessions"
	registrationsPath = rootPath + "/registrations"
)

// console is the receiver of every handler.
type console struct {
	httpapi.Dependencies
	store  *consolestore.Store
	editor *contentedit.Service
	now    func() time.Time
}

// RegisterRoutes adds the console to the application that httpapi.New returned for dependencies.
func RegisterRoutes(app *fiber.App, dependencies httpapi.Dependencies, store *consolestore.Store, now func() time.Time) {
	h := &console{Dependencies: dependencies, store: store, editor: contentedit.NewService(dependencies.Content), now: now}

	root := app.Group(rootPath, setSecurityHeaders, enableErrorPage, rejectCrossOriginRequest)
	root.Get("/static/:version/*", getStaticFile)
	root.Get("/sign-in", h.showSignIn)
	root.Post("/sign-in", h.requestCode)
	root.Post("/sign-in/code", h.verifyCode)

	root.Use(h.requireSession, requireCSRFToken)
	root.Get("/", redirectToStartPage)
	root.Post("/log-out", h.logOut)
	root.Get("/check-in", h.showDesk)
	root.Get("/check-in/activity", h.getDeskActivity)
	root.Post("/check-in/search", h.searchPeople)
	root.Post("/check-in/scans", h.createScan)

	root.Use(requireOrganiser)
	h.registerProgrammeRoutes(root.Group("/programme"))
	h.registerRegistrationRoutes(root.Group("/registrations"))
}

// Session and registration IDs may be any text, so they are query parameters and not path segments.

func (h *console) registerProgrammeRoutes(router fiber.Router) {
	router.Get("/", h.showProgramme)
	router.Get("/template", h.downloadProgrammeTemplate)
	router.Get("/export", h.downloadProgramme)
	router.Post("/previews", h.uploadProgramme)
	router.Get("/previews/:previewId", h.showProgrammePreview)
	router.Post("/previews/:previewId/publish", h.publishProgrammePreview)
	router.Post("/previews/:previewId/discard", h.newDiscardHandler(programmePath))
	router.Get("/history", h.showHistory)
	router.Post("/history/:version/preview", h.previewRestore)
	router.Get("/sessions", h.showSessions)
	router.Get("/sessions/edit", h.showSessionForm)
	router.Post("/sessions/edit", h.updateSession)
	router.Get("/sessions/remove", h.confirmSessionRemoval)
	router.Post("/sessions/remove", h.removeSession)
	router.Get("/pictures", h.showPictures)
	router.Post("/pictures/files", h.uploadPicture)
	router.Post("/pictures/publish", h.publishPictures)
}

func (h *console) registerRegistrationRoutes(router fiber.Router) {
	router.Get("/", h.showRegistrations)
	router.Get("/new", h.showNewRegistrationForm)
	router.Post("/new", h.addRegistration)
	router.Get("/edit", h.showRegistrationForm)
	router.Post("/edit", h.correctRegistration)
	router.Post("/reset-sign-in", h.resetSignInLimits)
	router.Get("/delete", h.confirmRegistrationDeletion)
	router.Post("/delete", h.deleteRegistration)
	router.Get("/files", h.showRegistrationFiles)
	router.Get("/export", h.downloadRegistrations)
	router.Get("/door-list", h.showDoorList)
	router.Post("/previews", h.uploadRegistrations)
	router.Get("/previews/:previewId", h.showRegistrationPreview)
	router.Post("/previews/:previewId/import", h.importRegistrationPreview)
	router.Post("/previews/:previewId/discard", h.newDiscardHandler(registrationFilesPath))
}
