package registration

import (
	"context"
	"time"

	"gorm.io/gorm"

	"congressagenda/internal/content"
	"congressagenda/internal/database"
)

// ContentSource supplies the published content. *content.Service implements it.
type ContentSource interface {
	GetSnapshot() (*content.Snapshot, error)
}

// Service reads and writes registrations.
type Service struct {
	db            *gorm.DB
	contentSource ContentSource
	badgeSecret   []byte
	writeLock     *database.Lock
}

// NewService returns a Service that takes the event's days from contentSource and derives badge codes with badgeSecret.
func NewService(db *gorm.DB, contentSource ContentSource, badgeSecret string) *Service {
	return &Service{db: db, contentSource: contentSource, badgeSecret: []byte(badgeSecret), writeLock: database.NewLock("registrations")}
}

// GetEvent returns the published event and its time zone. Before the first publish, these are the zero Event, which
// has no days, and UTC.
func (s *Service) GetEvent() (content.Event, *time.Location) {
	snapshot, err := s.contentSource.GetSnapshot()
	if err != nil {
		return content.Event{}, time.UTC
	}
	location, err := snapshot.Document.Event.LoadLocation()
	if err != nil {
		return content.Event{}, time.UTC
	}
	return snapshot.Document.Event, location
}

// Get returns one registration with the attendance of its person, or ErrNotFound.
func (s *Service) Get(ctx context.Context, registrationID string) (Registration, error) {
	if !IsPlainText(registrationID) {
		return Registration{}, ErrNotFound
	}
	registrations, err := s.queryWithPersonAttendance(ctx, "WHERE registration_id = ?", registrationID)
	if err != nil {
		return Registration{}, err
	}
	if len(registrations) == 0 {
		return Registration{}, ErrNotFound
	}
	return registrations[0], nil
}

// ListRegistrations returns every registration, oldest first. Each has the attendance of its person.
func (s *Service) ListRegistrations(ctx context.Context) ([]Registration, error) {
	return s.queryWithPersonAttendance(ctx, "ORDER BY sequence")
}

// ListPeople returns every person, sorted by name.
func (s *Service) ListPeople(ctx context.Context) ([]Person, error) {
	registrations, err := s.queryRegistrations(ctx, "ORDER BY sequence")
	people := combinePeople(registrations)
	sortPeopleByName(people)
	return people, err
}

// GetPersonByEmail returns the person who has the oldest registration with the normalized email, or ErrNotFound.
func (s *Service) GetPersonByEmail(ctx context.Context, email string) (Person, error) {
	return s.getPerson(ctx, "email", email)
}

// GetPersonByBadgeCode returns the person who has badgeCode on any of their registrations, or ErrNotFound.
// If the registrations with badgeCode differ in name or email, the oldest one determines the person.
func (s *Service) GetPersonByBadgeCode(ctx context.Context, badgeCode string) (Person, error) {
	return s.getPerson(ctx, "badge_code", badgeCode)
}

// GetPersonByRegistrationID returns the person to whom a registration belongs, or ErrNotFound.
func (s *Service) GetPersonByRegistrationID(ctx context.Context, registrationID string) (Person, error) {
	return s.getPerson(ctx, "registration_id", registrationID)
}

// IsRegistered reports whether any registration has the normalized email.
func (s *Service) IsRegistered(ctx context.Context, email string) (bool, error) {
	var exists bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM registrations WHERE email = ? AND email <> '')", email).
		Scan(&exists).Error
	return exists, err
}

func (s *Service) getPerson(ctx context.Context, columnName, value string) (Person, error) {
	if value == "" || !IsPlainText(value) {
		return Person{}, ErrNotFound
	}
	registrations, err := s.queryRegistrations(ctx, "WHERE person_key = (SELECT person_key FROM registrations WHERE "+
		columnName+" = ? ORDER BY sequence LIMIT 1) ORDER BY sequence", value)
	if err != nil {
		return Person{}, err
	}
	if len(registrations) == 0 {
		return Person{}, ErrNotFound
	}
	return combinePeople(registrations)[0], nil
}
