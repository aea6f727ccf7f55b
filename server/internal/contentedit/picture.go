package contentedit

import (
	"context"
	"path"
	"slices"
	"strings"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
)

// The errors of MatchPictureOwner and SetPictures.
var (
	ErrNoPictureMatch = apperror.New(apperror.KindInvalid, "no_picture_match",
		"No speaker or attraction has this name. Rename the file, or add it beside the right name below.")
	ErrAmbiguousPictureMatch = apperror.New(apperror.KindInvalid, "ambiguous_picture_match",
		"This name fits more than one speaker or attraction. Add the file beside the right one below.")
	ErrPictureOwnerNotFound = apperror.New(apperror.KindConflict, "picture_owner_not_found",
		"A speaker or attraction has been removed in the meantime. Reload the page and try again.")
)

// PictureOwner is a speaker or an attraction.
type PictureOwner struct {
	// Key is unique among the speakers and the attractions.
	Key    string
	Entity content.Entity
	Name   string
	// URL is empty if the owner has no picture.
	URL string

	id string
	// urlField points into the document from which the owner was listed.
	urlField *string
}

// ListPictureOwners returns the speakers and then the attractions, in document order.
func ListPictureOwners(document content.Document) []PictureOwner {
	var owners []PictureOwner
	addOwner := func(entity content.Entity, id, name string, urlField *string) {
		owners = append(owners, PictureOwner{
			Key: string(entity) + ":" + id, Entity: entity, Name: name, URL: *urlField, id: id, urlField: urlField,
		})
	}
	for index, speaker := range document.Speakers {
		addOwner(content.EntitySpeaker, speaker.ID, speaker.FullName, &document.Speakers[index].PhotoURL)
	}
	for index, attraction := range document.Attractions {
		addOwner(content.EntityAttraction, attraction.ID, attraction.Name, &document.Attractions[index].ImageURL)
	}
	return owners
}

// MatchPictureOwner returns the one owner whose name or ID equals fileName without its extension, ignoring case,
// accents, honorifics, spaces and punctuation.
func MatchPictureOwner(document content.Document, fileName string) (PictureOwner, error) {
	fileKey := getMatchKey(strings.TrimSuffix(fileName, path.Ext(fileName)))
	matches := slices.DeleteFunc(ListPictureOwners(document), func(owner PictureOwner) bool {
		return fileKey != getMatchKey(owner.Name) && fileKey != getMatchKey(owner.id)
	})
	switch len(matches) {
	case 0:
		return PictureOwner{}, ErrNoPictureMatch
	case 1:
		return matches[0], nil
	default:
		return PictureOwner{}, ErrAmbiguousPictureMatch
	}
}

func getMatchKey(name string) string {
	return strings.ReplaceAll(normalize.PersonNameKey(name), " ", "")
}

// SetPictures publishes all of urlsByOwnerKey as one version. An empty URL removes the owner's picture.
func (s *Service) SetPictures(ctx context.Context, urlsByOwnerKey map[string]string, publishedBy string) error {
	_, err := s.publishEdit(ctx, publishedBy, func(document *content.Document) error {
		assignedCount := 0
		for _, owner := range ListPictureOwners(*document) {
			if url, isAssigned := urlsByOwnerKey[owner.Key]; isAssigned {
				*owner.urlField = url
				assignedCount++
			}
		}
		if assignedCount < len(urlsByOwnerKey) {
			return ErrPictureOwnerNotFound
		}
		return nil
	})
	return err
}
