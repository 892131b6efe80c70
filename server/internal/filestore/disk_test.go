package filestore_test

import (
	"io"
	"io/fs"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/internal/filestore"
)

func newDisk(t *testing.T) *filestore.Disk {
	t.Helper()
	disk, err := filestore.NewDisk(filepath.Join(t.TempDir(), "uploads"))
	require.NoError(t, err)
	return disk
}

func TestOpenReturnsTheSavedContent(t *testing.T) {
	t.Parallel()
	disk := newDisk(t)
	require.NoError(t, disk.Save(t.Context(), "logo.png", []byte("content")))

	file, err := disk.Open(t.Context(), "logo.png")

	require.NoError(t, err)
	actual, err := io.ReadAll(file)
	require.NoError(t, err)
	require.NoError(t, file.Close())
	assert.Equal(t, "content", string(actual))
}

func TestOpenReportsADeletedFileAsMissing(t *testing.T) {
	t.Parallel()
	disk := newDisk(t)
	require.NoError(t, disk.Save(t.Context(), "logo.png", []byte("content")))
	require.NoError(t, disk.Delete(t.Context(), "logo.png"))

	_, err := disk.Open(t.Context(), "logo.png")

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestDeleteAcceptsAMissingFile(t *testing.T) {
	t.Parallel()

	assert.NoError(t, newDisk(t).Delete(t.Context(), "logo.png"))
}

func TestSaveRefusesANameThatIsNotOnePathElement(t *testing.T) {
	t.Parallel()
	disk := newDisk(t)

	for _, name := range []string{"", ".", "..", "../logo.png", "teams/logo.png"} {
		assert.ErrorIs(t, disk.Save(t.Context(), name, nil), filestore.ErrInvalidName, name)
	}
}
