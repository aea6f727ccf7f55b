package contentedit

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
)

// The errors of UpdateSession and RemoveSession.
var (
	ErrSessionNotFound = apperror.New(apperror.KindNotFound, "session_not_found",
		"This session is not in the programme any more.")
	ErrSessionChanged = apperror.New(apperror.KindConflict, "session_changed",
		"Someone else has changed this session in the meantime, so nothing was published.")
)

// SessionEdit identifies the session to edit, the version in which the editor saw it, and the editor.
type SessionEdit struct {
	SessionID   string
	BaseVersion int64
	PublishedBy string
}

// FindSession returns the index of the session with the ID sessionID, or ErrSessionNotFound.
func FindSession(document content.Document, sessionID string) (int, error) {
	index := slices.IndexFunc(document.Sessions, func(session content.Session) bool { return session.ID == sessionID })
	if index < 0 {
		return 0, ErrSessionNotFound
	}
	return index, nil
}

// UpdateSession publishes fields as the session's values. The report has only the warnings about this session.
// The Path of an error detail is a JSON field name of content.Session.
func (s *Service) UpdateSession(ctx context.Context, edit SessionEdit, fields SessionFields) (content.PublishReport, error) {
	var pathPrefix string
	report, err := s.editSession(ctx, edit, func(document *content.Document, index int) error {
		pathPrefix = fmt.Sprintf("sessions[%d].", index)
		return fields.applyTo(&document.Sessions[index], document.Event)
	})
	if publicError, ok := apperror.As(err); ok {
		details := slices.Clone(publicError.Details)
		for index := range details {
			details[index].Path, _, _ = strings.Cut(strings.TrimPrefix(details[index].Path, pathPrefix), "[")
		}
		return report, publicError.WithDetails(details...)
	}
	report.Warnings = slices.DeleteFunc(report.Warnings, func(warning apperror.Detail) bool {
		return !strings.HasPrefix(warning.Path, pathPrefix) && !strings.HasPrefix(warning.RelatedPath, pathPrefix)
	})
	return report, err
}

// RemoveSession publishes the latest content without the session.
func (s *Service) RemoveSession(ctx context.Context, edit SessionEdit) error {
	_, err := s.editSession(ctx, edit, func(document *content.Document, index int) error {
		document.Sessions = slices.Delete(document.Sessions, index, index+1)
		return nil
	})
	return err
}

// editSession returns ErrSessionChanged if the session differs between edit.BaseVersion and the latest version.
// A publish that changed only other records is kept and does not prevent the edit.
func (s *Service) editSession(
	ctx context.Context, edit SessionEdit, apply func(document *content.Document, index int) error,
) (content.PublishReport, error) {
	base, err := s.content.GetVersion(ctx, edit.BaseVersion)
	if err != nil {
		return content.PublishReport{}, err
	}
	return s.publishEdit(ctx, edit.PublishedBy, func(document *content.Document) error {
		index, err := FindSession(*document, edit.SessionID)
		if err != nil {
			return err
		}
		if slices.ContainsFunc(content.Diff(base, *document), func(change content.Change) bool {
			return change.Entity == content.EntitySession && change.ID == edit.SessionID
		}) {
			return ErrSessionChanged
		}
		return apply(document, index)
	})
}
