package console

import (
	"context"
	"slices"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
	"congressagenda/internal/contentedit"
	"congressagenda/internal/httpapi"
)

// The page's script uploads one file a request, so a batch has no size limit, and then publishes them as one version.
var picturesPage = parsePage("pictures", sectionProgramme)

type pictureGallery struct {
	Speakers, Attractions []contentedit.PictureOwner
}

func (h *console) loadPictureGallery(ctx context.Context) (pictureGallery, error) {
	document, err := h.Content.LoadLatest(ctx)
	var gallery pictureGallery
	for _, owner := range contentedit.ListPictureOwners(document) {
		if owner.Entity == content.EntitySpeaker {
			gallery.Speakers = append(gallery.Speakers, owner)
		} else {
			gallery.Attractions = append(gallery.Attractions, owner)
		}
	}
	slices.SortStableFunc(gallery.Speakers, func(a, b contentedit.PictureOwner) int { return compareNames(a.Name, b.Name) })
	return gallery, err
}

func (h *console) showPictures(c *fiber.Ctx) error {
	gallery, err := h.loadPictureGallery(c.UserContext())
	if err != nil {
		return err
	}
	return h.render(c, picturesPage, gallery)
}

// uploadPicture stores a file for the owner in the field ownerKey or, without one, for the owner that its name matches.
func (h *console) uploadPicture(c *fiber.Ctx) error {
	fileName, data, err := httpapi.ReadUpload(c)
	if err != nil {
		return err
	}
	ownerKey := c.FormValue("ownerKey")
	if ownerKey == "" {
		document, err := h.Content.LoadLatest(c.UserContext())
		if err != nil {
			return err
		}
		owner, err := contentedit.MatchPictureOwner(document, fileName)
		if err != nil {
			return err
		}
		ownerKey = owner.Key
	}
	url, err := h.Files.StoreImage(c.UserContext(), data)
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"ownerKey": ownerKey, "url": url})
}

func (h *console) publishPictures(c *fiber.Ctx) error {
	urlsByOwnerKey, err := httpapi.DecodeJSONBody[map[string]string](c)
	if err != nil {
		return err
	}
	if err := h.editor.SetPictures(c.UserContext(), urlsByOwnerKey, getSignIn(c).Email); err != nil {
		return err
	}
	gallery, err := h.loadPictureGallery(c.UserContext())
	if err != nil {
		return err
	}
	html, err := picturesPage.executeTemplate("gallery", gallery)
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"galleryHtml": html})
}
