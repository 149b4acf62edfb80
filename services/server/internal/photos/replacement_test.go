package photos_test

import (
	"bytes"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/apitest"
	"duvak/server/internal/apperror"
)

func TestCoupleThatIsDeletedDuringAReplacementLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	couple := server.CreateCouple()
	photo := server.PublishPhotos(couple, 1)[0]
	deleteCouple := callbackReader(func() { server.Staff.Delete(couple.Path).RequireStatus(http.StatusNoContent) })
	content := io.MultiReader(deleteCouple, bytes.NewReader(server.NewJPEGs(1)[0].Content))

	_, err := server.App.Services.Photos.ReplacePhoto(t.Context(), photo.ID, content)

	assert.Equal(t, "not_found", apperror.GetCode(err))
	assert.Zero(t, server.CountMediaFiles())
}
