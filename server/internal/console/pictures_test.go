package console_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content"
)

const picturePublishURL = "/console/programme/pictures/publish"

func (b *browser) uploadPicture(fileName, ownerKey string) response {
	var encoded bytes.Buffer
	require.NoError(b.server.t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	b.header.Set("X-Requested-With", "XMLHttpRequest")
	defer b.header.Del("X-Requested-With")
	return b.upload("/console/programme/pictures/files", fileName, encoded.Bytes(), map[string]string{"ownerKey": ownerKey})
}

func TestPictureIsMatchedByNameOrID(t *testing.T) {
	client := startInstance(t).signIn(organiserEmail)

	for fileName, expectedOwnerKey := range map[string]string{
		"Lucía Díaz.png":     "speaker:diaz",
		"Dr. lucia_DIAZ.PNG": "speaker:diaz",
		"AhmedMansour.png":   "speaker:mansour",
		"mansour.png":        "speaker:mansour",
		"bazaar.png":         "attraction:bazaar",
	} {
		assert.Equal(t, expectedOwnerKey, client.uploadPicture(fileName, "").getField("ownerKey"), fileName)
	}
}

func TestPictureWithNoMatchOrSeveralIsRefused(t *testing.T) {
	server := startInstance(t)
	server.publishEdit(func(document *content.Document) { document.Speakers[0].FullName = "Prof. Ahmed Mansour" })
	client := server.signIn(organiserEmail)

	assert.Equal(t, "no_picture_match", client.uploadPicture("Ahmed.png", "").getField("code"))
	assert.Equal(t, "ambiguous_picture_match", client.uploadPicture("Ahmed Mansour.png", "").getField("code"))
}

func TestPicturesArePublishedOnTopOfTheLatestVersion(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	url := client.uploadPicture("IMG_2041.png", "speaker:mansour").requireStatus(http.StatusOK).getField("url")
	server.publishEdit(func(document *content.Document) { document.Venue.Name = "New Museum" })

	client.postJSON(picturePublishURL, map[string]string{"speaker:mansour": url, "attraction:bazaar": url}).requireStatus(http.StatusOK)

	actual := server.loadContent()
	assert.Equal(t, []string{"", url, url, "New Museum"},
		[]string{actual.Speakers[0].PhotoURL, actual.Speakers[1].PhotoURL, actual.Attractions[0].ImageURL, actual.Venue.Name})
}

func TestPicturesForARemovedOwnerPublishNothing(t *testing.T) {
	server := startInstance(t)
	client := server.signIn(organiserEmail)
	url := client.uploadPicture("diaz.png", "").getField("url")

	client.postJSON(picturePublishURL, map[string]string{"speaker:diaz": url, "speaker:removed": url}).requireStatus(http.StatusConflict)

	assert.Empty(t, server.loadContent().Speakers[0].PhotoURL)
}
