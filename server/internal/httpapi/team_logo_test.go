package httpapi_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/logo"
	"sideout/internal/logo/logotest"
)

func (team pairTeam) uploadLogo(content []byte) (logoPath string) {
	return *apptest.Decode[api.Team](team.captain.UploadLogo(team.ID, content)).LogoPath
}

func TestUploadedLogoIsServedSmall(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)

	response := team.teammate.Get(team.uploadLogo(logotest.BuildPNG(t, 1024, 1024)))

	header, err := png.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(256, 256), image.Pt(header.Width, header.Height))
}

func TestStoredLogoHasNoLocationMetadata(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	photo := logotest.BuildPhoto(t, 6, binary.BigEndian)
	require.Contains(t, string(photo), logotest.Location)

	response := team.captain.Get(team.uploadLogo(photo))

	response.RequireSuccess()
	assert.NotRegexp(t, "(?i)exif|"+logotest.Location, string(response.Body))
}

func TestReplacingALogoDeletesTheOldFile(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	oldLogoPath := team.uploadLogo(logotest.BuildPNG(t, 8, 8))

	newLogoPath := team.uploadLogo(logotest.BuildPNG(t, 8, 8))

	team.captain.Get(oldLogoPath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	team.captain.Get(newLogoPath).RequireSuccess()
}

func TestRemovingALogoDeletesItsFile(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	logoPath := team.uploadLogo(logotest.BuildPNG(t, 8, 8))

	actual := apptest.Decode[api.Team](team.captain.Delete(apptest.GetTeamPath(team.ID, "logo")))

	assert.Nil(t, actual.LogoPath)
	team.captain.Get(logoPath).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFileThatIsNotAnImageIsRefusedAndTheLogoStays(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	logoPath := team.uploadLogo(logotest.BuildPNG(t, 8, 8))

	team.captain.UploadLogo(team.ID, []byte("%PDF-1.7")).RequireFieldError("logo", api.FieldErrorCodeNotAnImage)

	assert.Equal(t, &logoPath, team.captain.GetTeam(team.ID).LogoPath)
}

// Neither file holds pixel data, so an attempt to decode it would give not_an_image instead.
func TestOversizedImageIsRefusedBeforeDecoding(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)

	for _, content := range [][]byte{make([]byte, logo.MaxByteCount+1), logotest.BuildPNGHeader(100_000, 100_000)} {
		team.captain.UploadLogo(team.ID, content).RequireFieldError("logo", api.FieldErrorCodeImageTooLarge)
	}
}

func TestMalformedLogoFormIsRefused(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	sendForm := func(body string) *apptest.Response {
		return team.captain.Send(http.MethodPut, apptest.GetTeamPath(team.ID, "logo"), "multipart/form-data; boundary=b", []byte(body))
	}

	sendForm("--b--\r\n").RequireFieldError("logo", api.FieldErrorCodeRequired)
	sendForm("--b\r\nContent-Disposition: form-data; name=logo\r\n\r\ntruncated").RequireFieldError("logo", api.FieldErrorCodeInvalid)
}
